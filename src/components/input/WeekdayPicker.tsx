import {StyleSheet, View} from 'react-native';

import {formatWeekday} from 'src/helpers/time';

import Chip from './Chip';

type WeekdayPickerProps = {
  /** 0 is Sunday. */
  value: number;
  onChange: (dayIndex: number) => void;
};

const DAY_INDEXES_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const WeekdayPicker = ({value, onChange}: WeekdayPickerProps) => (
  <View role="radiogroup" aria-label="Day of the week" style={styles.group}>
    {DAY_INDEXES_FROM_MONDAY.map(dayIndex => (
      <Chip
        key={dayIndex}
        compact
        role="radio"
        label={formatWeekday(dayIndex, 'narrow')}
        aria-label={formatWeekday(dayIndex)}
        selected={dayIndex === value}
        onPress={() => onChange(dayIndex)}
      />
    ))}
  </View>
);

export default WeekdayPicker;

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
