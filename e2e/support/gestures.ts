import type {Locator, Page} from '@playwright/test';

import {getButton} from './locators';

const SWIPE_INSET = 40;

/** Drags across the whole screen at the height of `row`, which can be any element of the row. */
export async function swipeRow(
  row: Locator,
  direction: 'left' | 'right',
): Promise<void> {
  // Hovering waits until the row is visible, stationary and uncovered.
  await row.hover();
  const page = row.page();
  const box = await row.boundingBox();
  const viewport = page.viewportSize();
  if (!box || !viewport) {
    throw new Error('swipeRow needs a visible row and a fixed viewport');
  }
  const y = box.y + box.height / 2;
  const startX =
    direction === 'right' ? SWIPE_INSET : viewport.width - SWIPE_INSET;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(viewport.width - startX, y, {steps: 15});
  await page.mouse.up();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}
