import type {BackendState} from './state';

export type RouteRequest<Body = never> = {
  state: BackendState;
  params: Record<string, string | undefined>;
  query: Record<string, string | undefined>;
  body: Body;
};

/** Returns the JSON body, a Response, or undefined for 204. */
export type RouteHandler = (request: RouteRequest) => unknown;

/** Keys have the form "PATCH /messages/:id". The first match wins. */
export type Routes = Record<string, RouteHandler>;

export class BackendError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }

  toResponse() {
    const {status, code, message, fieldErrors} = this;
    return Response.json({code, message, fieldErrors}, {status});
  }
}

export const findRoute = (routes: Routes, method: string, path: string) => {
  for (const [route, handler] of Object.entries(routes)) {
    const [routeMethod, pathname] = route.split(' ');
    const match =
      routeMethod === method &&
      new URLPattern({pathname}).exec({pathname: path});
    if (match) {
      return {route, handler, params: match.pathname.groups};
    }
  }
  return undefined;
};
