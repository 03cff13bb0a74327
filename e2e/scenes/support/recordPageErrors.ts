import type {Page} from '@playwright/test';

/** Scenes fail requests on purpose, and Chromium logs each one. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Returns a list that receives uncaught exceptions, console errors and malformed requests as they occur. */
export function recordPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith(FAILED_REQUEST_PREFIX)
    ) {
      errors.push(message.text());
    }
  });
  page.on('response', response => {
    if (response.status() === 400) {
      errors.push(`${response.url()} returned ${response.status()}`);
    }
  });
  return errors;
}
