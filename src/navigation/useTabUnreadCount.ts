import type {Intray} from 'src/apis/generatedApi';
import {useAppSelector} from 'src/redux/hooks';
import {selectUnreadCount} from 'src/redux/mail/selectors';

import {TAB_INTRAYS} from './tabIntrays';
import type {TabParamList} from './types';

const INTRAYS_BY_TAB: Partial<Record<keyof TabParamList, Intray>> = TAB_INTRAYS;

/** Returns 0 for a tab without an intray. */
export const useTabUnreadCount = (tabName: keyof TabParamList): number => {
  const intray = INTRAYS_BY_TAB[tabName];
  return useAppSelector(state =>
    intray ? selectUnreadCount(state, intray) : 0,
  );
};
