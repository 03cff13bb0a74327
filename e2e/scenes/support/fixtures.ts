import {kebabCase} from 'es-toolkit';
import path from 'node:path';

import {test as base, expect, getTab, signIn} from '../../support';
import {openMailbox} from '../../support/mailbox';
import {type ApiInterceptor, createApiInterceptor} from './apiInterceptor';
import {
  LARGE_DEVICE,
  captureScreenshots,
  emulateDevice,
} from './captureScreenshots';
import {recordPageErrors} from './recordPageErrors';
import {scanAccessibility} from './scanAccessibility';

type OpenTab = (tabName: Parameters<typeof getTab>[1]) => Promise<void>;

type SceneFixtures = {
  interceptor: ApiInterceptor;
  /** Opens the demo account with two weeks of use. Its mail is the same for every scene. */
  openDemo: OpenTab;
  /** Opens the demo account that has a month of imported mail and no rules. */
  openNewDemo: OpenTab;
  /** Matches the page errors that a scene causes on purpose. */
  expectedErrorPattern: RegExp | null;
  /** Captures and scans the state in which a scene ends. */
  sceneCapture: void;
};

const NEW_USER_EMAIL_ADDRESS = 'robin@larkfield.test';

export const test = base.extend<SceneFixtures>({
  interceptor: async ({page, server}, provide) => {
    await provide(createApiInterceptor(page, server.apiUrl));
  },

  openDemo: async ({page, interceptor, demoAccount, openApp}, provide) => {
    await interceptor.stallWrites('/messages/.+');
    await provide(async tabName => {
      await openApp(demoAccount);
      await getTab(page, tabName).click();
    });
  },

  openNewDemo: async ({page, server, control, openApp}, provide) => {
    // Seeding the other demo account advances the clock, which would age this one.
    await control.post('/demo-account');
    await control.post('/demo-mailbox');
    const mailbox = await openMailbox(server.fakesUrl, NEW_USER_EMAIL_ADDRESS);
    const account = await signIn(server, mailbox);
    await account.completeSetup();
    await provide(async tabName => {
      await openApp(account);
      await getTab(page, tabName).click();
    });
  },

  expectedErrorPattern: [null, {option: true}],

  sceneCapture: [
    async ({page, expectedErrorPattern}, provide, testInfo) => {
      const pageErrors = recordPageErrors(page);
      await emulateDevice(page, LARGE_DEVICE);
      await provide();
      if (testInfo.status !== 'passed') return;

      const screenName = path.basename(testInfo.file, '.scene.ts');
      await captureScreenshots(
        page,
        kebabCase(`${screenName} ${testInfo.title}`),
      );
      const violations = await scanAccessibility(page);
      const unexpectedErrors = pageErrors.filter(
        error => !expectedErrorPattern?.test(error),
      );
      // Unloading cancels the stalled requests, which unrouteAll would send.
      await page.goto('about:blank');
      await page.unrouteAll({behavior: 'ignoreErrors'});

      expect.soft(violations, 'accessibility violations').toEqual([]);
      expect(unexpectedErrors, 'page errors').toEqual([]);
    },
    {auto: true},
  ],
});
