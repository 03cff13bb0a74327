import {fillField, pressButton} from './interactions';

export const REPLY_TEXT = 'Signed and on its way.';

/** Answers the seeded `lease` message, without sending. */
export const writeResponse = async (buttonName = 'Reply') => {
  await pressButton(/Lease renewal/);
  await pressButton(buttonName);
  await fillField('Message', REPLY_TEXT);
};
