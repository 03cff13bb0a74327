import {useState} from 'react';
import {View} from 'react-native';

import type {MailAddress} from 'src/apis/generatedApi';
import Touchable from 'src/components/buttons/Touchable';
import Icon from 'src/components/ui/Icon';
import Text from 'src/components/ui/Text';
import {formatAddress, isPlausibleAddress} from 'src/helpers/recipients';
import {MIN_TARGET_SIZE, createThemedStyles, radii, spacing} from 'src/theme';

type RecipientChipProps = {
  recipient: MailAddress;
  disabled: boolean;
  onRemove: () => void;
};

/** The first press reveals the address, and the second removes the recipient. */
const RecipientChip = ({recipient, disabled, onRemove}: RecipientChipProps) => {
  const styles = useStyles();
  const [isSelected, setIsSelected] = useState(false);
  const {name, address} = recipient;
  const isInvalid = !isPlausibleAddress(address);
  const isRemovable = isSelected || isInvalid;
  const validColor = isSelected ? 'onPrimary' : 'text';
  const color = isInvalid ? 'error' : validColor;

  return (
    <Touchable
      aria-label={isRemovable ? `Remove ${address}` : formatAddress(recipient)}
      disabled={disabled}
      style={styles.target}
      onPress={isRemovable ? onRemove : () => setIsSelected(true)}>
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          isInvalid && styles.invalid,
        ]}>
        <Text
          variant="subject"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {isRemovable ? address : name || address}
        </Text>
        {isRemovable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
};

export default RecipientChip;

const useStyles = createThemedStyles(({colors, tones}) => ({
  target: {
    justifyContent: 'center',
    // Leaves room for the input on the same line.
    maxWidth: '85%',
    minHeight: MIN_TARGET_SIZE,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.primary},
  invalid: {backgroundColor: tones.error.background},
  label: {flexShrink: 1, fontWeight: '500'},
}));
