import {createBackend} from 'dev/backend/createBackend';

/** An account that has finished Setup and has never enabled a rule. */
export const createBackendWithoutRules = () => {
  const backend = createBackend();
  backend.state.rules = [];
  backend.state.account.sortingState = 'noRules';
  backend.state.account.entitlement = {
    status: 'none',
    endsAt: null,
    remainingDayCount: null,
  };
  return backend;
};
