import {generatedApi} from 'src/apis/generatedApi';

import openApiDocument from '../../../server/openapi.json';
import {type Backend, createBackend} from '../createBackend';
import {routes} from '../routes';
import {SESSION_TOKEN} from '../routes/auth';

type OpenApiPaths = Record<string, Record<string, {operationId: string}>>;

const removeParameterNames = (route: string) =>
  route.replace(/\{\w+\}|:\w+/g, '*');

const listClientRoutes = (paths: OpenApiPaths) =>
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, {operationId}]) => operationId in generatedApi.endpoints)
      .map(([method]) =>
        removeParameterNames(`${method.toUpperCase()} ${path}`),
      ),
  );

const getStatus = async (
  backend: Backend,
  path: string,
  init?: RequestInit,
) => {
  const headers = {Authorization: `Bearer ${SESSION_TOKEN}`};
  const response = await backend.handleRequest(
    new Request(`http://backend.test${path}`, {headers, ...init}),
  );
  return response.status;
};

it('has a route for every endpoint of the generated client', () => {
  const clientRoutes = listClientRoutes(openApiDocument.paths);
  const backendRoutes = Object.keys(routes).map(removeParameterNames);

  expect(clientRoutes).toHaveLength(Object.keys(generatedApi.endpoints).length);
  expect(clientRoutes.filter(route => !backendRoutes.includes(route))).toEqual(
    [],
  );
});

it('rejects a request without the session token', async () => {
  expect(await getStatus(createBackend(), '/account', {headers: {}})).toBe(401);
});

it.each([
  ['unauthorized', 401],
  ['rateLimited', 429],
] as const)(
  'applies the %s fault `count` times',
  async (kind, expectedStatus) => {
    const backend = createBackend();

    backend.setFault(kind, {count: 1});

    expect(await getStatus(backend, '/account')).toBe(expectedStatus);
    expect(await getStatus(backend, '/account')).toBe(200);
  },
);

it('limits a fault to its route', async () => {
  const backend = createBackend();

  backend.setFault('rateLimited', {route: 'GET /settings'});

  expect(await getStatus(backend, '/account')).toBe(200);
});

it('leaves a request with the timeout fault pending until it is aborted', async () => {
  const backend = createBackend();
  const controller = new AbortController();
  backend.setFault('timeout');

  const status = getStatus(backend, '/account', {signal: controller.signal});
  await jest.advanceTimersByTimeAsync(60_000);
  controller.abort(new Error('Client timeout'));

  await expect(status).rejects.toThrow('Client timeout');
});
