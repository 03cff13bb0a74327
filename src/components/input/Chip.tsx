import {View} from 'react-native';

import Touchable from 'src/components/buttons/Touchable';
import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import {
  type IconName,
  MIN_TARGET_SIZE,
  createThemedStyles,
  radii,
  spacing,
} from 'src/theme';

type ChipProps = {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** A circle, for a label of one or two characters. */
  compact?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
  onPress: () => void;
};

const Chip = ({
  label,
  icon,
  selected = false,
  compact = false,
  role = 'button',
  'aria-label': accessibleName = label,
  onPress,
}: ChipProps) => {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      hitSlop={{left: 2, right: 2}}
      onPress={() => onPress()}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          compact && styles.compact,
          selected && styles.selected,
        ]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="secondary"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

export default Chip;

const useStyles = createThemedStyles(({colors}) => ({
  target: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 40,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  compact: {paddingHorizontal: spacing.xs},
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1, fontWeight: '500'},
}));
