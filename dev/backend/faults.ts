import {BackendError} from './routing';

export const FAULT_KINDS = [
  'unauthorized',
  'rateLimited',
  'serverError',
  'timeout',
] as const;

type FaultKind = (typeof FAULT_KINDS)[number];

type FaultOptions = {
  /** A key of the route table. By default, every route fails. */
  route?: string;
  /** The number of requests that fail. By default, all until the fault is cleared. */
  count?: number;
};

export const FAULT_ERRORS = {
  unauthorized: new BackendError(
    401,
    'unauthorized',
    'The session token is invalid.',
  ),
  rateLimited: new BackendError(
    429,
    'rate_limited',
    'The rate limit was exceeded.',
  ),
  serverError: new BackendError(500, 'internal_error', 'The request failed.'),
};

export const createFaultSwitch = () => {
  let faults: {kind: FaultKind; route?: string; count: number}[] = [];

  return {
    setFault: (
      kind: FaultKind,
      {route, count = Infinity}: FaultOptions = {},
    ) => {
      faults.push({kind, route, count});
    },
    clearFaults: () => {
      faults = [];
    },
    consumeFault: (requestRoute: string) => {
      const fault = faults.find(
        ({route, count}) => count > 0 && (!route || route === requestRoute),
      );
      if (fault) {
        fault.count -= 1;
      }
      return fault?.kind;
    },
  };
};
