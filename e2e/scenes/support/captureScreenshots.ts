import type {Page} from '@playwright/test';
import path from 'node:path';

import {PROJECT_DIRECTORY} from 'dev/scripts/serverProcess';

import {setColorScheme, waitForRendering} from './rendering';

type Device = typeof LARGE_DEVICE;

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'e2e/screenshots');
export const LARGE_DEVICE = {
  width: 390,
  height: 844,
  insets: {top: 47, bottom: 34},
};
const SMALL_DEVICE = {width: 360, height: 640, insets: {top: 24, bottom: 0}};
const LAYOUT_PASS_COUNT = 3;
const LAYOUT_PASS_DURATION_MS = 250;

/** Stops the page's timers, so that no toast or stalled request times out between screenshots. */
async function pauseClock(page: Page) {
  const currentTime = await page.evaluate(() => Date.now());
  // pauseAt rejects a time that a running clock has already passed.
  await page.clock.setFixedTime(currentTime);
  await page.clock.pauseAt(currentTime);
  await page.clock.setSystemTime(currentTime);
}

/** A measurement needs a frame and then a timer, and can start an animation or another measurement. */
async function runLayoutPasses(page: Page) {
  for (let index = 0; index < LAYOUT_PASS_COUNT; index += 1) {
    await waitForRendering(page);
    await page.clock.runFor(LAYOUT_PASS_DURATION_MS);
  }
}

export async function emulateDevice(
  page: Page,
  {width, height, insets}: Device,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
}

/** Writes one screenshot for each device and colour scheme. */
export async function captureScreenshots(page: Page, sceneName: string) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await pauseClock(page);
  for (const device of [LARGE_DEVICE, SMALL_DEVICE]) {
    await emulateDevice(page, device);
    await runLayoutPasses(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      const fileName = `${sceneName}.${device.width}x${device.height}.${colorScheme}.png`;
      await setColorScheme(page, colorScheme);
      await page.screenshot({path: path.join(OUTPUT_DIRECTORY, fileName)});
    }
  }
  await page.clock.resume();
}
