import { View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { useOverlayStack } from '../hooks/useOverlays';

/** Draws the open sheets and dialogs above `children`. A screen reader reaches only the topmost. */
export function OverlayHost({ children }) {
  const { tw } = useTheme();
  const stack = useOverlayStack();
  return (
    <>
      <View aria-hidden={stack.length > 0} style={tw`flex-1`}>
        {children}
      </View>
      {stack.map(({ key, Component, props, onClose }, index) => (
        <View
          key={key}
          aria-hidden={index < stack.length - 1}
          pointerEvents="box-none"
          style={tw`absolute inset-0`}
        >
          <Component {...props} onClose={onClose} />
        </View>
      ))}
    </>
  );
}
