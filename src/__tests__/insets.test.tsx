import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import {pressButton} from 'dev/testing/interactions';
import Button from 'src/components/buttons/Button';
import Screen from 'src/components/ui/Screen';
import Text from 'src/components/ui/Text';
import ToastProvider, {useToast} from 'src/contexts/ToastProvider';
import {spacing} from 'src/theme';

const WINDOW = {x: 0, y: 0, width: 390, height: 844};
const INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const KEYBOARD_HEIGHT = 300;

const FormScreen = () => {
  const {showToast} = useToast();

  return (
    <Screen
      header={<Text>Header</Text>}
      footer={
        <Button label="Save" onPress={() => showToast({message: 'Saved'})} />
      }
    />
  );
};

const getContainer = (element: ReturnType<typeof screen.getByText>) => {
  if (!element.parent) throw new Error('The element has no parent.');
  return element.parent;
};

const getScreenContainer = () => getContainer(screen.getByText('Header'));

const openKeyboard = async () => {
  const layoutEvent = {nativeEvent: {layout: WINDOW}, persist: jest.fn()};
  await fireEvent(getScreenContainer(), 'layout', layoutEvent);
  await fireEvent(screen.getByTestId('toast-overlay'), 'layout', layoutEvent);
  await act(() =>
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      {endCoordinates: {screenY: WINDOW.height - KEYBOARD_HEIGHT}},
    ),
  );
};

beforeEach(() =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastProvider>
        <FormScreen />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  ),
);

it('keeps the header below the status bar', () => {
  expect(getScreenContainer()).toHaveStyle({paddingTop: INSETS.top});
});

it('keeps the footer above the home indicator', () => {
  expect(getContainer(screen.getByRole('button'))).toHaveStyle({
    paddingBottom: INSETS.bottom + spacing.sm,
  });
});

it('keeps the footer above the keyboard', async () => {
  await openKeyboard();

  expect(getScreenContainer()).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom,
  });
});

it('shows a toast above a keyboard that is already open', async () => {
  await openKeyboard();

  await pressButton('Save');

  const overlay = screen.getByTestId('toast-overlay');
  expect(overlay).toHaveTextContent('Saved');
  expect(overlay).toHaveStyle({paddingBottom: KEYBOARD_HEIGHT});
});
