import type {
  GmailLabelList,
  HeldMatches,
  PresetList,
  PresetSelection,
  Rule,
  RuleList,
  RuleOrder,
} from 'src/apis/generatedApi';

import {
  GMAIL_LABELS,
  PRESETS,
  createPresetPreview,
  createRule,
  createRulePreview,
} from '../fixtures/rules';
import {BackendError, type RouteRequest, type Routes} from '../routing';
import type {BackendState} from '../state';

const requireRule = (state: BackendState, id: string | undefined): Rule => {
  const rule = state.rules.find(item => item.id === id);
  if (!rule) {
    throw new BackendError(404, 'rule_not_found', `No rule has the id ${id}`);
  }
  return rule;
};

const storeRules = (state: BackendState, rules: Rule[]): RuleList => {
  state.rules = rules.map((rule, position) => ({...rule, position}));
  return {items: state.rules};
};

const listPresets = ({rules}: BackendState): PresetList => ({
  items: PRESETS.map(preset => ({
    ...preset,
    accepted: rules.some(({name}) => name === preset.name),
  })),
});

export const ruleRoutes: Routes = {
  'GET /gmail/labels': (): GmailLabelList => ({items: GMAIL_LABELS}),

  'GET /rules': ({state}): RuleList => ({items: state.rules}),

  'POST /rules': ({state, body}: RouteRequest<Partial<Rule>>): Rule => {
    const otherRules = state.rules.filter(({id}) => id !== body.id);
    storeRules(state, [...otherRules, createRule(body)]);
    return requireRule(state, body.id);
  },

  'PUT /rules/order': ({state, body}: RouteRequest<RuleOrder>) =>
    storeRules(
      state,
      body.ruleIds.map(id => requireRule(state, id)),
    ),

  'POST /rules/preview': () => createRulePreview(),

  'GET /rules/presets': ({state}) => listPresets(state),

  'POST /rules/presets/preview': () => createPresetPreview(),

  'POST /rules/presets': ({state, body}: RouteRequest<PresetSelection>) => {
    const newRules = listPresets(state)
      .items.filter(
        ({key, accepted}) => !accepted && body.presetKeys.includes(key),
      )
      .map(preset => createRule({...preset, id: preset.key}));
    state.account.sortingState = 'active';
    return storeRules(state, [...state.rules, ...newRules]);
  },

  'PATCH /rules/:id': ({
    state,
    params,
    body,
  }: RouteRequest<Partial<Rule>>): Rule =>
    Object.assign(requireRule(state, params.id), body),

  'DELETE /rules/:id': ({state, params}) => {
    const deletedRule = requireRule(state, params.id);
    storeRules(
      state,
      state.rules.filter(rule => rule !== deletedRule),
    );
  },

  'GET /rules/:id/held-matches': (): HeldMatches => ({messageCount: 0}),

  'POST /rules/:id/held-matches/move': () => undefined,
};
