import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// Android's view haptics follow the system's touch feedback setting and need no permission.
function playHaptic({ impactStyle, androidType }) {
  const playback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : impactAsync(impactStyle);
  // Haptics are optional: a device without them must not fail the action that they accompany.
  playback.catch(() => {});
}

export const haptics = {
  playTick: () =>
    playHaptic({
      impactStyle: ImpactFeedbackStyle.Light,
      androidType: AndroidHaptics.Context_Click,
    }),
  playDragStart: () =>
    playHaptic({ impactStyle: ImpactFeedbackStyle.Medium, androidType: AndroidHaptics.Long_Press }),
};
