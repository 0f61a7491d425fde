import { useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../hooks/contexts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 84;

/** Reveals the OverflowMenu `items` when `children` is swiped. A swipe alone never runs one. */
export function SwipeActions({ items, children }) {
  const { tw } = useTheme();
  const swipeableRef = useRef(null);
  // Hidden buttons stay unmounted, so that a screen reader does not visit them.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderAction({ label, icon, isDestructive, onPress }) {
    const [background, color] = isDestructive ? ['danger', 'onDanger'] : ['accent', 'onAccent'];
    return (
      <Touchable
        key={label}
        style={tw`flex-1 items-center justify-center gap-0.5 bg-${background}`}
        onPress={() => {
          swipeableRef.current.close();
          onPress();
        }}
      >
        <Icon name={icon} size={20} color={color} />
        <AppText variant="pill" color={color}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => (
        <View style={[tw`flex-row`, { width: ACTION_WIDTH * items.length }]}>
          {isRevealed && items.map(renderAction)}
        </View>
      )}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
