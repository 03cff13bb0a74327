import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {Platform} from 'react-native';

import TimeButton from 'src/components/input/TimeButton';
import {useTheme} from 'src/theme';

import type {TimePickerProps} from '../timePicker';
import {nativeLocale} from './nativeLocale';

// A date without a daylight-saving change, so that every time of day exists.
const REFERENCE_DATE = '2024-01-15';

const NativeTimePicker = ({label, value, onChange}: TimePickerProps) => {
  const {colors, isDark} = useTheme();
  const pickerProps = {
    mode: 'time' as const,
    value: moment(`${REFERENCE_DATE}T${value}`).toDate(),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(moment(date).format('HH:mm')),
  };

  if (Platform.OS === 'android') {
    const openDialog = () =>
      DateTimePickerAndroid.open({
        ...pickerProps,
        is24Hour: nativeLocale.uses24HourClock(),
      });
    return <TimeButton label={label} value={value} onPress={openDialog} />;
  }

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      accentColor={colors.accent}
      display="compact"
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
};

export default NativeTimePicker;
