import { BottomSheetView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { useSheetBottomPadding } from '../hooks/useLayout';
import { useDeviceField } from '../hooks/useSessionState';
import { useSheet } from '../hooks/useSheet';
import { TEXT_SIZES } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export function TextSizeSheet({ onClose }) {
  const { tw } = useTheme();
  const paddingBottom = useSheetBottomPadding();
  const sheet = useSheet(onClose);
  const [textSize, setTextSize] = useDeviceField('textSize');

  function selectSize(name) {
    setTextSize(name);
    sheet.close();
  }

  return (
    <Sheet controller={sheet} label="Text size">
      <BottomSheetView style={{ paddingBottom }}>
        <AppText role="heading" variant="heading" style={tw`px-5 pb-2 pt-1`}>
          Text size
        </AppText>
        <View role="radiogroup">
          {Object.entries(TEXT_SIZES).map(([name, { label }]) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={name === textSize}
              style={tw`min-h-13 flex-row items-center justify-between px-5`}
              onPress={() => selectSize(name)}
            >
              <AppText variant={name === textSize ? 'bodyStrong' : 'body'}>{label}</AppText>
              {name === textSize && <Icon name="checkmark" />}
            </Touchable>
          ))}
        </View>
      </BottomSheetView>
    </Sheet>
  );
}
