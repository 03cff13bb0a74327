import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import type {Backend} from 'dev/backend/createBackend';

import {advanceTime, renderApp} from './renderApp';

// Covers a request to the in-memory backend and a sheet's animation.
const RESPONSE_DURATION_MS = 500;

export const pressButton = async (name: string | RegExp) => {
  await userEvent.press(await screen.findByRole('button', {name}));
  await advanceTime(RESPONSE_DURATION_MS);
};

export const openTab = async (tabName: string) => {
  await userEvent.press(await screen.findByTestId(`tab-${tabName}`));
  await advanceTime(RESPONSE_DURATION_MS);
};

export const toggleSwitch = async (name: string | RegExp) => {
  await userEvent.press(await screen.findByRole('switch', {name}));
  await advanceTime(RESPONSE_DURATION_MS);
};

export const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const renderTab = async (tabName: string, backend?: Backend) => {
  const app = await renderApp({backend});
  await openTab(tabName);
  return app;
};
