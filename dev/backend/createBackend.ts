import {FAULT_ERRORS, createFaultSwitch} from './faults';
import {routes as defaultRoutes} from './routes';
import {PUBLIC_ROUTES, SESSION_TOKEN} from './routes/auth';
import {
  BackendError,
  type RouteHandler,
  type RouteRequest,
  findRoute,
} from './routing';
import {createSeedState} from './state';

type RecordedRequest = Omit<RouteRequest<unknown>, 'state'> & {
  /** The matching key of the route table. */
  route: string;
  headers: Record<string, string>;
};

export type Backend = ReturnType<typeof createBackend>;

const runHandler = (handler: RouteHandler, request: RouteRequest<unknown>) => {
  try {
    // Bodies are not validated: each handler declares its generated body type.
    const result = handler(request as RouteRequest);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, {status: 204})
      : Response.json(result);
  } catch (error) {
    if (error instanceof BackendError) return error.toResponse();
    throw error;
  }
};

const rejectOnAbort = (signal: AbortSignal) =>
  new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason as Error));
  });

/** Creates the in-memory backend of one account. Tests may edit `state` and `routes`. */
export const createBackend = () => {
  const state = createSeedState();
  const routes = {...defaultRoutes};
  const requests: RecordedRequest[] = [];
  const {setFault, clearFaults, consumeFault} = createFaultSwitch();

  const handleRequest = async (request: Request) => {
    const {pathname, searchParams} = new URL(request.url);
    const match = findRoute(routes, request.method, pathname);
    if (!match) {
      return new BackendError(
        404,
        'not_found',
        `No route matches ${request.method} ${pathname}.`,
      ).toResponse();
    }

    const {route, handler, params} = match;
    const query = Object.fromEntries(searchParams);
    const headers = Object.fromEntries(request.headers);
    const bodyText = await request.text();
    const body: unknown = bodyText ? JSON.parse(bodyText) : undefined;
    requests.push({route, params, query, headers, body});

    const isAuthorized =
      PUBLIC_ROUTES.includes(route) ||
      headers.authorization === `Bearer ${SESSION_TOKEN}`;
    const fault = isAuthorized ? consumeFault(route) : 'unauthorized';
    if (fault === 'timeout') return rejectOnAbort(request.signal);
    if (fault) return FAULT_ERRORS[fault].toResponse();
    return runHandler(handler, {state, params, query, body});
  };

  const getRequests = (route: string) =>
    requests.filter(request => request.route === route);

  return {
    state,
    routes,
    requests,
    getRequests,
    setFault,
    clearFaults,
    handleRequest,
  };
};
