import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {keyBy} from 'es-toolkit';

import {type Rule, generatedApi} from 'src/apis/generatedApi';
import {hasSameItems} from 'src/helpers/arrays';
import {listIds} from 'src/helpers/messages';

import type {RootState} from './store';

const NO_RULES: Rule[] = [];

/** Keeps a list's identity when a rule changes in another respect. */
const STABLE_LIST_OPTIONS = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: hasSameItems},
};

const selectRulesQuery = generatedApi.endpoints.listRules.select();

const selectRules = (state: RootState) =>
  selectRulesQuery(state).data?.items ?? NO_RULES;

const selectRulesById = createSelector([selectRules], rules =>
  keyBy(rules, rule => rule.id),
);

export const selectRule = (state: RootState, id: string): Rule | undefined =>
  selectRulesById(state)[id];

export const selectRuleIds = createSelector(
  [selectRules],
  listIds,
  STABLE_LIST_OPTIONS,
);

export const selectRuleConditions = createSelector(
  [selectRules],
  rules => rules.flatMap(rule => rule.conditions),
  STABLE_LIST_OPTIONS,
);
