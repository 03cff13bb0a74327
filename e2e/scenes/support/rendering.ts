import type {Page} from '@playwright/test';

/** Waits for a frame and completes the CSS transitions that it started. Works while the clock is paused. */
export async function waitForRendering(page: Page) {
  const body = await page.locator('body').elementHandle();
  await body?.waitForElementState('stable');
  await page.evaluate(() =>
    document
      .getAnimations()
      .filter(animation => animation instanceof CSSTransition)
      .forEach(transition => transition.finish()),
  );
}

export async function setColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
) {
  await page.emulateMedia({colorScheme});
  await waitForRendering(page);
}
