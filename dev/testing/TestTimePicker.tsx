import {TextInput} from 'react-native';

import type {TimePickerProps} from 'src/services/timePicker';

/** Tests pick a time with `fillField`. */
const TestTimePicker = ({label, value, onChange}: TimePickerProps) => (
  <TextInput aria-label={label} value={value} onChangeText={onChange} />
);

export default TestTimePicker;
