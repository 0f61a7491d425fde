import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../theme';
import { useTheme } from './contexts';

export function useIsSplitView() {
  const { width, height } = useWindowDimensions();
  return width >= LAYOUT.splitWidth && Math.min(width, height) >= LAYOUT.splitShorterSide;
}

/** Returns how much of the window the keyboard covers. The window does not resize for it. */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics()?.height ?? 0);
  useEffect(() => {
    const handleShow = (event) => setHeight(event.endCoordinates.height);
    const handleHide = () => setHeight(0);
    // Android sends only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  // Android's height excludes the navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + insets.bottom : height;
}

/** Returns the height between the status bar and the keyboard. */
export function useAvailableHeight() {
  return useWindowDimensions().height - useSafeAreaInsets().top - useKeyboardHeight();
}

/** True when a large title would leave too little room, as in landscape or above a keyboard. */
export function useIsHeightCompact() {
  return useAvailableHeight() < 240 + 160 * useTheme().textScale;
}

/** Returns the padding that lets a list scroll clear of the snackbar and the add button. */
export function useListBottomPadding() {
  return useSafeAreaInsets().bottom + 96 + 64 * useTheme().textScale;
}

/** Returns the padding that keeps a sheet's content clear of the home bar. */
export function useSheetBottomPadding() {
  return useSafeAreaInsets().bottom + 16;
}
