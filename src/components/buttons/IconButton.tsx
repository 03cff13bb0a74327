import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import Icon from 'src/components/ui/Icon';
import {
  type ColorName,
  type IconName,
  MIN_TARGET_SIZE,
  useTheme,
} from 'src/theme';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  size?: number;
  disabled?: boolean;
  onPress: () => void;
};

// Paper's IconButton would add an animated Surface, which is slow to mount.
const IconButton = ({
  icon,
  label,
  color = 'text',
  size = 24,
  disabled = false,
  onPress,
}: IconButtonProps) => {
  const {colors} = useTheme();

  return (
    <TouchableRipple
      borderless
      centered
      role="button"
      aria-label={label}
      disabled={disabled}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} size={size} color={disabled ? 'inputBorder' : color} />
    </TouchableRipple>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
