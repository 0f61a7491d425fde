import { View } from 'react-native';
import { useTheme } from '../hooks/contexts';
import { useOverlayStack } from '../hooks/useOverlays';

/**
 * Draws the open sheets and dialogs above `children`. A screen reader reaches only the topmost.
 * A collapsable view would re-parent its children when `aria-hidden` changes, and lose their focus.
 */
export function OverlayHost({ children }) {
  const { tw } = useTheme();
  const stack = useOverlayStack();
  return (
    <>
      <View collapsable={false} aria-hidden={stack.length > 0} style={tw`flex-1`}>
        {children}
      </View>
      {stack.map(({ key, Component, props, onClose }, index) => (
        <View
          key={key}
          collapsable={false}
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
