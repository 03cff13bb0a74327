import type {Account} from 'src/apis/generatedApi';

import {
  UNMUTE_GMAIL_ADVICE,
  getGmailNotificationAdvice,
} from '../gmailNotificationAdvice';

const WORKING_PUSH = {pushEnabled: true, pushToken: 'ExponentPushToken[abc]'};
const TRIAL: Account['entitlement'] = {
  status: 'trial',
  endsAt: '2027-02-01T00:00:00Z',
  remainingDayCount: 12,
};
const SORTING_ACCOUNT = {sortingState: 'active', entitlement: TRIAL} as const;

it('advises muting Gmail once sorting and push work', () => {
  expect(getGmailNotificationAdvice(SORTING_ACCOUNT, WORKING_PUSH)).toMatch(
    /Mute the Gmail app/,
  );
});

it('gives no advice before the first rule', () => {
  const entitlement = {...TRIAL, status: 'none'} as const;

  expect(
    getGmailNotificationAdvice(
      {sortingState: 'noRules', entitlement},
      WORKING_PUSH,
    ),
  ).toBeNull();
});

it.each(['noRules', 'paused', 'off'] as const)(
  'advises unmuting once sortingState becomes %s',
  sortingState => {
    expect(
      getGmailNotificationAdvice(
        {sortingState, entitlement: TRIAL},
        WORKING_PUSH,
      ),
    ).toContain(UNMUTE_GMAIL_ADVICE);
  },
);

it('advises unmuting three days before the trial ends', () => {
  const entitlement = {...TRIAL, remainingDayCount: 3};

  expect(
    getGmailNotificationAdvice({...SORTING_ACCOUNT, entitlement}, WORKING_PUSH),
  ).toContain(UNMUTE_GMAIL_ADVICE);
});

it.each([{pushEnabled: false}, {pushToken: null}])(
  'advises unmuting with %o',
  changes => {
    expect(
      getGmailNotificationAdvice(SORTING_ACCOUNT, {
        ...WORKING_PUSH,
        ...changes,
      }),
    ).toContain(UNMUTE_GMAIL_ADVICE);
  },
);
