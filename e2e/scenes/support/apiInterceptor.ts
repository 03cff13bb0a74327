import type {Page, Route} from '@playwright/test';

export type ApiInterceptor = ReturnType<typeof createApiInterceptor>;

/** Alters the server's responses to one page. `pathPattern` is a regular expression for a whole path. */
export function createApiInterceptor(page: Page, apiUrl: string) {
  const interceptRequests = async (
    pathPattern: string,
    handleRoute: (route: Route) => unknown,
  ) => {
    const pathExpression = new RegExp(`^(${pathPattern})$`);
    await page.route(
      ({origin, pathname}) =>
        origin === apiUrl && pathExpression.test(pathname),
      handleRoute,
    );
  };

  return {
    stallRequests: (pathPattern: string) =>
      interceptRequests(pathPattern, () => {}),
    stallWrites: (pathPattern: string) =>
      interceptRequests(
        pathPattern,
        route => route.request().method() === 'GET' && route.fallback(),
      ),
    /** Answers a PATCH with the patched resource, and leaves the server's copy unchanged. */
    simulatePatches: (pathPattern: string) =>
      interceptRequests(pathPattern, async route => {
        const request = route.request();
        if (request.method() !== 'PATCH') return route.fallback();
        const response = await route.fetch({method: 'GET'});
        const resource = (await response.json()) as object;
        const changes = request.postDataJSON() as object;
        return route.fulfill({response, json: {...resource, ...changes}});
      }),
    failRequests: (pathPattern: string, status = 500, code = 'internal') =>
      interceptRequests(pathPattern, route =>
        route.fulfill({status, json: {code, message: 'Injected by a scene'}}),
      ),
    /** Replaces top-level fields of the response body. */
    overrideFields: <Body>(pathPattern: string, fields: Partial<Body>) =>
      interceptRequests(pathPattern, async route => {
        const response = await route.fetch();
        const body = (await response.json()) as Body;
        await route.fulfill({response, json: {...body, ...fields}});
      }),
  };
}
