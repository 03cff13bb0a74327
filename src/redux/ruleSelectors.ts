import {createSelector} from '@reduxjs/toolkit';
import {keyBy} from 'es-toolkit';

import {type Rule, generatedApi} from 'src/apis/generatedApi';
import {listIds} from 'src/helpers/messages';

import {STABLE_LIST_OPTIONS} from './stableListOptions';
import type {RootState} from './store';

const NO_RULES: Rule[] = [];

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
