import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import Touchable from 'src/components/buttons/Touchable';
import {MIN_TARGET_SIZE, createThemedStyles, radii} from 'src/theme';

type ToggleProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
};

const TRACK_WIDTH = 46;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

const Toggle = ({
  label,
  value,
  disabled = false,
  onValueChange,
}: ToggleProps) => {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_OFFSET : 0, {duration: 140})},
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.target, disabled && styles.disabled]}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
};

export default Toggle;

const useStyles = createThemedStyles(({colors}) => ({
  target: {justifyContent: 'center', minHeight: MIN_TARGET_SIZE},
  disabled: {opacity: 0.4},
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.toggleTrack,
  },
  activeTrack: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.toggleThumb,
  },
}));
