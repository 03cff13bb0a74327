import {StyleSheet, View} from 'react-native';

import type {Intray} from 'src/apis/generatedApi';
import {INTRAYS, INTRAY_ICONS, INTRAY_NAMES, spacing} from 'src/theme';

import Chip from './Chip';

type IntrayPickerProps = {
  /** The accessible name of the group. */
  label: string;
  value: Intray;
  onChange: (intray: Intray) => void;
};

const IntrayPicker = ({label, value, onChange}: IntrayPickerProps) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {INTRAYS.map(intray => (
      <Chip
        key={intray}
        role="radio"
        label={INTRAY_NAMES[intray]}
        icon={INTRAY_ICONS[intray]}
        selected={intray === value}
        onPress={() => onChange(intray)}
      />
    ))}
  </View>
);

export default IntrayPicker;

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
