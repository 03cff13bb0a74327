import {StyleSheet, View} from 'react-native';

import Toggle from 'src/components/input/Toggle';
import Text from 'src/components/ui/Text';
import {type TextVariant, spacing} from 'src/theme';

type ToggleFieldProps = {
  label: string;
  value: boolean;
  variant?: TextVariant;
  onValueChange: (value: boolean) => void;
};

const ToggleField = ({variant, ...toggleProps}: ToggleFieldProps) => (
  <View style={styles.field}>
    <Text aria-hidden variant={variant} style={styles.label}>
      {toggleProps.label}
    </Text>
    <Toggle {...toggleProps} />
  </View>
);

export default ToggleField;

const styles = StyleSheet.create({
  field: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
