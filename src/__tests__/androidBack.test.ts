import {screen, userEvent} from '@testing-library/react-native';

import {fillField, openTab, pressButton} from 'dev/testing/interactions';
import {renderApp} from 'dev/testing/renderApp';
import {simulateBackButton} from 'dev/testing/simulateDevice';

const {pressBackButton} = simulateBackButton();

beforeEach(() => renderApp());

it('leaves a message', async () => {
  await pressButton(/Lease renewal/);

  await pressBackButton();

  expect(screen.getByRole('heading', {name: 'Now'})).toBeOnTheScreen();
});

it('closes a sheet and not its screen', async () => {
  await pressButton(/Lease renewal/);
  await pressButton('Move');
  const sheetTitle = screen.getByText('Move to');

  await pressBackButton();

  expect(sheetTitle).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Reply'})).toBeOnTheScreen();
});

it('cancels a dialog and keeps its screen', async () => {
  await pressButton('New message');
  await fillField('Subject', 'Picnic');
  await pressButton('Discard draft');

  await pressBackButton();

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Picnic');
});

it('ends a selection and stays in its tab', async () => {
  await openTab('Daily');
  await userEvent.longPress(screen.getByText('Your hold is ready'));

  await pressBackButton();

  expect(screen.getByRole('heading', {name: 'Daily'})).toBeOnTheScreen();
});

it('saves the draft that it closes', async () => {
  await pressButton('New message');
  await fillField('Subject', 'Picnic');

  await pressBackButton();

  expect(screen.getByText('1 unsent draft')).toBeOnTheScreen();
});

it('asks before discarding the changes to a rule', async () => {
  await openTab('Rules');
  await pressButton('New rule');
  await fillField('Name', 'School');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
