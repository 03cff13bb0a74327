import type {Rule, SuggestionList} from 'src/apis/generatedApi';

import {createRule} from '../fixtures/rules';
import {BackendError, type RouteRequest, type Routes} from '../routing';
import type {BackendState} from '../state';

const removeSuggestion = (state: BackendState, id: string | undefined) => {
  const suggestion = state.suggestions.find(item => item.id === id);
  if (!suggestion) {
    throw new BackendError(
      404,
      'suggestion_not_found',
      `No pending suggestion has the id ${id}`,
    );
  }
  state.suggestions = state.suggestions.filter(item => item !== suggestion);
  return suggestion;
};

export const suggestionRoutes: Routes = {
  'GET /suggestions': ({state}): SuggestionList => ({items: state.suggestions}),

  'POST /suggestions/:id/accept': ({
    state,
    params,
    body,
  }: RouteRequest<Partial<Rule>>): Rule => {
    const {id, proposedRule} = removeSuggestion(state, params.id);
    const rule = createRule({
      ...proposedRule,
      ...body,
      id,
      origin: 'suggestion',
      position: state.rules.length,
    });
    state.rules.push(rule);
    return rule;
  },

  'POST /suggestions/:id/dismiss': ({state, params}) => {
    removeSuggestion(state, params.id);
  },
};
