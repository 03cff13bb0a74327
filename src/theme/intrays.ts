import type {Intray} from 'src/apis/generatedApi';

import type {IconName} from './icons';

export const INTRAYS: readonly Intray[] = ['now', 'daily', 'weekly'];

export const INTRAY_NAMES = {
  now: 'Now',
  daily: 'Daily',
  weekly: 'Weekly',
} as const satisfies Record<Intray, string>;

export const INTRAY_ICONS = {
  now: 'flash',
  daily: 'sunny',
  weekly: 'calendar-clear',
} as const satisfies Record<Intray, IconName>;
