import {
  CardStyleInterpolators,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';

/** Screens draw their own headers and fill their card. */
const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

// `animation: 'fade'` would also turn the back gesture vertical.
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  ...SCREEN_OPTIONS,
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
};

export const useStackScreenOptions = (): StackNavigationOptions =>
  useReducedMotion() ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS;
