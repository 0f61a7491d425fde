import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../hooks/contexts';

export const Stack = createStackNavigator();

/** A themed stack of `Stack.Screen` children, each of which draws its own header. */
export function StackContainer({ isAnimated = true, children, ...props }) {
  const { tw, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  const screenOptions = {
    headerShown: false,
    cardStyle: tw`flex-1`,
    ...(!isAnimated && { animation: 'none', gestureEnabled: false }),
    ...(isAnimated && isMotionReduced && { animation: 'fade' }),
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} {...props}>
      <Stack.Navigator screenOptions={screenOptions}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}
