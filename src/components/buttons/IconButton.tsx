import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';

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
    <PaperIconButton
      role="button"
      aria-label={label}
      icon={() => (
        <Icon
          name={icon}
          size={size}
          color={disabled ? 'inputBorder' : color}
        />
      )}
      disabled={disabled}
      // Paper's default hit slop would overlap the adjacent button.
      hitSlop={0}
      rippleColor={colors.pressedOverlay}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    margin: 0,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
});
