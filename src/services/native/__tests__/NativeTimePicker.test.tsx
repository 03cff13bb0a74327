import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createTestServices} from 'dev/testing/createTestServices';
import ClockProvider from 'src/contexts/ClockProvider';
import {DeviceServicesContext} from 'src/contexts/DeviceServicesContext';

import NativeTimePicker from '../NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

/** Returns the props that the current platform's picker received. */
const openPicker = async (onChange: (value: string) => void) => {
  await render(
    <DeviceServicesContext value={createTestServices()}>
      <ClockProvider>
        <NativeTimePicker label="Release" value="17:05" onChange={onChange} />
      </ClockProvider>
    </DeviceServicesContext>,
  );
  if (Platform.OS === 'ios') {
    return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  }
  await userEvent.press(screen.getByRole('button', {name: 'Release, 17:05'}));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
};

it('opens the picker at the local time of `value`', async () => {
  const pickerProps = await openPicker(jest.fn());

  expect(pickerProps?.value.toTimeString()).toMatch(/^17:05/);
});

it('reports the picked time as HH:mm', async () => {
  const onChange = jest.fn();
  const pickerProps = await openPicker(onChange);
  const date = new Date(2027, 0, 11, 8, 5);

  pickerProps?.onValueChange?.(
    {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
    date,
  );

  expect(onChange).toHaveBeenCalledWith('08:05');
});
