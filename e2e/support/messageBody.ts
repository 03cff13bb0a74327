import type {Locator, Page} from '@playwright/test';

/** The document of the last expanded message, which is the opened one. */
export function getMessageBody(page: Page): Locator {
  return page.getByTitle('Email body').last().contentFrame().locator('body');
}

/** Blocks every request that would leave this machine, and returns their URLs as they occur. */
export async function interceptRemoteRequests(page: Page): Promise<string[]> {
  const urls: string[] = [];
  await page.context().route(
    ({hostname}) => !['127.0.0.1', 'localhost'].includes(hostname),
    route => {
      urls.push(route.request().url());
      return route.abort();
    },
  );
  return urls;
}
