import type {StackNavigationOptions} from '@react-navigation/stack';

/** Screens draw their own headers and fill their card. */
export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};
