import type {Account, Settings} from 'src/apis/generatedApi';

import {isEndingSoon} from './subscription';

export const UNMUTE_GMAIL_ADVICE =
  'If you muted Gmail’s own notifications, turn them back on.';

/** Advises muting Gmail only while both sorting and push work. */
export const getGmailNotificationAdvice = (
  {sortingState, entitlement}: Pick<Account, 'sortingState' | 'entitlement'>,
  {pushEnabled, pushToken}: Pick<Settings, 'pushEnabled' | 'pushToken'>,
) => {
  if (sortingState === 'noRules' && entitlement.status === 'none') {
    return null;
  }
  if (sortingState !== 'active') {
    return `Sorting has stopped. ${UNMUTE_GMAIL_ADVICE}`;
  }
  if (isEndingSoon(entitlement)) {
    return `Sorting stops soon unless you subscribe. ${UNMUTE_GMAIL_ADVICE}`;
  }
  if (!pushEnabled || !pushToken) {
    return `Stillpost isn’t notifying you. ${UNMUTE_GMAIL_ADVICE}`;
  }
  return 'Stillpost tells you about urgent mail. Mute the Gmail app’s own notifications, so that the rest stays quiet.';
};
