import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import Touchable from 'src/components/buttons/Touchable';
import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import {type ColorName, MIN_TARGET_SIZE, type TextVariant} from 'src/theme';

type SelectButtonProps = {
  /** Precedes `value` in the accessible name. */
  label: string;
  value: string;
  variant: TextVariant;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** Shows the current choice of a sheet of options. */
const SelectButton = ({
  label,
  value,
  variant,
  color,
  style,
  onPress,
}: SelectButtonProps) => (
  <Touchable
    aria-label={`${label}: ${value}`}
    onPress={onPress}
    style={[styles.button, style]}>
    <Text variant={variant} color={color} style={styles.value}>
      {value}
    </Text>
    <Icon name="chevron-down" size={15} color={color} />
  </Touchable>
);

export default SelectButton;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
  },
  value: {flexShrink: 1},
});
