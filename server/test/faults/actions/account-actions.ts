import {DEFAULT_SETUP} from '../../../dev/sign-in.js';
import type {AccountDto} from '../../../src/accounts/account.dto.js';
import {intraySchema} from '../../../src/messages/intray.js';
import type {
  SettingsChanges,
  SettingsDto,
} from '../../../src/settings/settings.dto.js';
import {TRIAL_DURATION_MS} from '../../../src/subscriptions/get-entitlement.js';
import {type SimulatedUser, getSenderDomain} from '../simulated-user.js';
import type {UserContext, WeightedAction} from './action.js';

const TIMEZONES = [
  'America/Havana',
  'America/Los_Angeles',
  'America/New_York',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'Europe/London',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
/** A daylight-saving change skips each of the first three in one of the zones. */
const RELEASE_TIMES = ['00:30', '01:30', '02:30', '08:00', '17:00', '23:45'];

async function updateSchedule(
  user: SimulatedUser,
  changes: SettingsChanges,
): Promise<void> {
  const startMs = user.nowMs;
  const {body} = await user.app.sendRequest<SettingsDto>({
    method: 'patch',
    path: '/settings',
    body: changes,
  });
  user.record.scheduleChanges.push({
    ...user.getIntervalSince(startMs),
    schedule: {...body, ...changes},
  });
}

/** Signs in, completes Setup and starts the trial with one rule for each intray. */
export async function setUpAccount({user, random}: UserContext): Promise<void> {
  await user.app.signIn();
  await user.app.sendRequest({
    method: 'post',
    path: '/account/setup',
    body: DEFAULT_SETUP,
  });
  await updateSchedule(user, {
    pushToken: user.pushToken,
    timezone: random.drawItem(TIMEZONES),
    dailyReleaseTime: random.drawItem(RELEASE_TIMES),
    extraDailyReleaseTimes: random.drawBoolean(0.2) ? ['12:00'] : [],
    weeklyReleaseDay: random.drawInteger(0, 6),
    weeklyReleaseTime: random.drawItem(RELEASE_TIMES),
  });
  user.record.suspensions.push({
    startMs: user.nowMs + TRIAL_DURATION_MS,
    endMs: Infinity,
  });
  for (const intray of intraySchema.options) {
    const conditions = [{field: 'fromDomain', value: getSenderDomain(intray)}];
    await user.app.sendRequest({
      method: 'post',
      path: '/rules',
      body: {name: intray, targetIntray: intray, conditions},
    });
  }
}

/** Reconnects Gmail if the app asks for it. */
export async function openApp(user: SimulatedUser): Promise<void> {
  const {body} = await user.app.sendRequest<AccountDto>({
    method: 'get',
    path: '/account',
  });
  if (body.sortingState === 'reconnectRequired') {
    await user.app.signIn();
  }
}

/** Reconnects first, because no server can return held mail without a grant. */
export async function deleteAccount(user: SimulatedUser): Promise<void> {
  user.record.isDeleted = true;
  user.mailbox.faults.clear();
  await user.app.signIn();
  user.record.suspensions.push({startMs: user.nowMs, endMs: Infinity});
  user.mailbox.faults.inject({kind: 'responseDropped'});
  await user.app.sendRequest({
    method: 'delete',
    path: '/account',
    allowedStatuses: [401],
  });
  user.activity.addCount('Accounts deleted');
}

async function changeTimezone({user, random}: UserContext): Promise<void> {
  await updateSchedule(user, {timezone: random.drawItem(TIMEZONES)});
  user.activity.addCount('Timezone changes');
}

async function removeLabelsAndResume({user}: UserContext): Promise<void> {
  const startMs = user.nowMs;
  await user.app.sendRequest({method: 'delete', path: '/account/labels'});
  await user.app.sendRequest({method: 'post', path: '/account/sorting'});
  const interval = user.getIntervalSince(startMs);
  user.record.suspensions.push(interval);
  user.record.manualReleases.push(interval);
  user.activity.addCount('Label removals');
}

export const ACCOUNT_ACTIONS: WeightedAction[] = [
  [3, ({user}) => openApp(user)],
  [1.5, changeTimezone],
  [0.4, removeLabelsAndResume],
];
