import { useEffect } from 'react';
import { Dimensions, View, useWindowDimensions } from 'react-native';
import { Menu } from 'react-native-material-menu';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../hooks/contexts';
import { SHADOWS } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ANIMATION_MS = 120;
// iOS dismisses a share sheet along with the menu's Modal, so an item runs once that has gone.
const MODAL_DISMISSAL_MS = 100;

/** The open menu of an OverflowMenu, aligned with the trailing edge of its button. */
export function MenuPopup({ label, items, onClose }) {
  const { tw, textScale } = useTheme();
  const isMotionReduced = useReducedMotion();
  const width = Math.min(90 + 140 * textScale, useWindowDimensions().width - 32);

  // The menu measures its position once, so a rotation would detach it from its button.
  useEffect(() => {
    const subscription = Dimensions.addEventListener('change', onClose);
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View style={[tw`absolute right-3 top-10`, { width }]}>
      <Menu
        visible
        animationDuration={isMotionReduced ? 0 : ANIMATION_MS}
        style={[tw`rounded-card bg-surfaceRaised`, SHADOWS.floating]}
        onRequestClose={onClose}
      >
        <View
          collapsable={false}
          role="menu"
          aria-label={label}
          style={[tw`py-1.5`, { width }]}
          onAccessibilityEscape={onClose}
        >
          {items.map((item) => {
            const color = item.isDestructive ? 'danger' : 'text';
            return (
              <Touchable
                key={item.label}
                role="menuitem"
                disabled={item.isDisabled}
                style={tw`flex-row items-center gap-3.5 px-4 py-1`}
                onPress={() => {
                  onClose();
                  setTimeout(item.onPress, MODAL_DISMISSAL_MS);
                }}
              >
                <Icon name={item.icon} size={21} color={color} />
                <AppText color={color} style={tw`flex-1`}>
                  {item.label}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Menu>
    </View>
  );
}
