import {StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import {useTheme} from 'src/theme';

type SwipeActionProps = {
  action: keyof typeof ACTIONS;
  rowOffset: SharedValue<number>;
};

/** The distance beyond which releasing a row performs its action. */
export const SWIPE_THRESHOLD = 92;

const ACTIONS = {
  archive: {
    label: 'Archive',
    icon: 'archive',
    color: 'success',
    direction: 1,
    position: {left: 0},
  },
  move: {
    label: 'Move',
    icon: 'file-tray-stacked',
    color: 'daily',
    direction: -1,
    position: {right: 0},
  },
} as const;

/** The panel that a swipe reveals behind a row. */
const SwipeAction = ({action, rowOffset}: SwipeActionProps) => {
  const {colors} = useTheme();
  const {label, icon, color, direction, position} = ACTIONS[action];

  const panelStyle = useAnimatedStyle(() => ({
    opacity: direction * rowOffset.get() > 0 ? 1 : 0,
  }));
  const contentStyle = useAnimatedStyle(() => {
    const distance = direction * rowOffset.get();
    return {
      opacity: distance >= SWIPE_THRESHOLD ? 1 : 0.7,
      transform: [
        {scale: interpolate(distance, [0, SWIPE_THRESHOLD], [0.7, 1], 'clamp')},
      ],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: colors[color]},
        panelStyle,
      ]}>
      <Animated.View style={[styles.content, position, contentStyle]}>
        <Icon name={icon} color="onSuccess" />
        <Text variant="captionStrong" color="onSuccess">
          {label}
        </Text>
      </Animated.View>
    </Animated.View>
  );
};

export default SwipeAction;

const styles = StyleSheet.create({
  content: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SWIPE_THRESHOLD,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
