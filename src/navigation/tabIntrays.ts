import type {Intray} from 'src/apis/generatedApi';

import type {TabParamList} from './types';

export const TAB_INTRAYS = {
  Now: 'now',
  Daily: 'daily',
  Weekly: 'weekly',
} as const satisfies Partial<Record<keyof TabParamList, Intray>>;
