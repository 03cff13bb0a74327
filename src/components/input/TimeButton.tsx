import Touchable from 'src/components/buttons/Touchable';
import Text from 'src/components/ui/Text';
import {useTimeFormat} from 'src/hooks/time/useTimeFormat';
import {MIN_TARGET_SIZE, createThemedStyles, radii, spacing} from 'src/theme';

type TimeButtonProps = {
  label: string;
  /** A time of day as "HH:mm". */
  value: string;
  onPress: () => void;
};

const TimeButton = ({label, value, onPress}: TimeButtonProps) => {
  const styles = useStyles();
  const formattedTime = useTimeFormat().formatTimeOfDay(value);

  return (
    <Touchable
      aria-label={`${label}, ${formattedTime}`}
      onPress={onPress}
      style={styles.button}>
      <Text style={styles.time}>{formattedTime}</Text>
    </Touchable>
  );
};

export default TimeButton;

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  time: {fontWeight: '500', fontVariant: ['tabular-nums']},
}));
