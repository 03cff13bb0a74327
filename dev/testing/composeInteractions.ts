import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from './interactions';

export const REPLY_TEXT = 'Signed and on its way.';

export const fillField = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Answers the seeded `lease` message, without sending. */
export const writeResponse = async (buttonName = 'Reply') => {
  await pressButton(/Lease renewal/);
  await pressButton(buttonName);
  await fillField('Message', REPLY_TEXT);
};
