import {
  act,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {AccessibilityInfo} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import ThemeProvider from 'src/theme/ThemeProvider';

import DialogProvider, {useDialog} from '../DialogProvider';
import SheetProvider, {useSheet} from '../SheetProvider';
import ToastProvider, {useToast} from '../ToastProvider';

const OverlayProviders = ({children}: PropsWithChildren) => (
  <GestureHandlerRootView>
    <ThemeProvider>
      <ToastProvider>
        <DialogProvider>
          <SheetProvider>{children}</SheetProvider>
        </DialogProvider>
      </ToastProvider>
    </ThemeProvider>
  </GestureHandlerRootView>
);

const renderControls = async () => {
  const {result} = await renderHook(
    () => ({...useToast(), ...useDialog(), ...useSheet()}),
    {wrapper: OverlayProviders},
  );
  return result.current;
};

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

describe('ToastProvider', () => {
  it('announces the message to screen readers', async () => {
    const announceMessage = jest.spyOn(
      AccessibilityInfo,
      'announceForAccessibility',
    );
    const {showToast} = await renderControls();

    await act(() => showToast({message: 'Archived'}));

    expect(announceMessage).toHaveBeenCalledWith('Archived');
  });

  it('hides a toast after its timeout', async () => {
    const {showToast} = await renderControls();
    await act(() => showToast({message: 'Archived'}));
    const toast = screen.getByText('Archived');

    await act(() => jest.advanceTimersByTime(4_000));

    expect(toast).not.toBeOnTheScreen();
  });

  it('keeps a toast that an action shows', async () => {
    const {showToast} = await renderControls();
    const action = {
      label: 'Undo',
      onPress: () => showToast({message: 'Restored'}),
    };
    await act(() => showToast({message: 'Archived', action}));

    await pressButton('Undo');

    expect(screen.getByText('Restored')).toBeOnTheScreen();
  });
});

describe('DialogProvider', () => {
  const options = {
    title: 'Delete this rule?',
    message: 'Mail stays where it is.',
    confirmLabel: 'Delete',
  };

  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves %s to %s', async (buttonName, expectedResult) => {
    const {requestConfirmation} = await renderControls();
    const onResult = jest.fn();
    await act(() => void requestConfirmation(options).then(onResult));

    await pressButton(buttonName);

    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });

  it('shows a concurrent request after the first is answered', async () => {
    const {requestConfirmation} = await renderControls();
    await act(() => {
      void requestConfirmation(options);
      void requestConfirmation({...options, title: 'Sign out?'});
    });

    await pressButton('Cancel');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });
});

describe('SheetProvider', () => {
  it('keeps a sheet that opens while the previous one is closing', async () => {
    const {openSheet, closeSheet} = await renderControls();
    await act(() => openSheet({title: 'Move to', content: null}));
    await act(() => closeSheet());

    await act(() => openSheet({title: 'Quiet hours', content: null}));
    await act(() => jest.advanceTimersByTime(1_000));

    expect(screen.getByText('Quiet hours')).toBeOnTheScreen();
  });
});
