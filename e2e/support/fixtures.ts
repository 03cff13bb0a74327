import {test as base, expect} from '@playwright/test';
import {randomBytes} from 'node:crypto';

import {type ServerUrls, startServerProcess} from 'dev/scripts/serverProcess';

import {type Account, signIn} from './account';
import {type SharedClock, createSharedClock} from './clock';
import {type JsonClient, createJsonClient} from './jsonClient';
import {getTab} from './locators';
import {type Mailbox, openMailbox} from './mailbox';

type TestFixtures = {
  /** A client for the `/control` routes of the fakes. */
  control: JsonClient;
  clock: SharedClock;
  /** A new, empty mailbox. */
  mailbox: Mailbox;
  /** `mailbox`, signed in through the API with Setup complete. */
  account: Account;
  /** The demo account with two weeks of use. The tests of one worker share it. */
  demoAccount: Account;
  /** Loads the app: at the tabs for an account, or else at Welcome. */
  openApp: (account?: Account) => Promise<void>;
};

const DEMO_EMAIL_ADDRESS = 'sam@larkfield.test';

/** What the dev entry's services store on a device that is signed in and allows notifications. */
export function buildDeviceStorage({
  sessionToken,
  pushToken,
}: Pick<Account, 'sessionToken' | 'pushToken'>) {
  return [
    {name: 'stillpost.secure.sessionToken', value: sessionToken},
    {name: 'stillpost.push.token', value: pushToken},
    {name: 'stillpost.push.permission', value: 'granted'},
  ];
}

export const test = base.extend<TestFixtures, {server: ServerUrls}>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide, {project}) => {
      const appOrigin = new URL(project.use.baseURL ?? '').origin;
      const {apiUrl, fakesUrl, stop} = await startServerProcess(
        'dev/acceptance-server.ts',
        [appOrigin],
      );
      await provide({apiUrl, fakesUrl});
      await stop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  control: ({server}, provide) =>
    provide(createJsonClient(`${server.fakesUrl}/control`)),

  clock: ({control, context}, provide) =>
    provide(createSharedClock(control, context)),

  page: async ({page, server}, provide) => {
    await page.addInitScript(urls => {
      globalThis.stillpostDevConfig = urls;
    }, server);
    // When E2E_APP_URL names Metro, an edit would reload the page mid-test.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await provide(page);
  },

  mailbox: async ({server}, provide) => {
    const mailbox = await openMailbox(
      server.fakesUrl,
      `sam.${randomBytes(3).toString('hex')}@mailbox.test`,
    );
    await provide(mailbox);
    await mailbox.clearFaults();
  },

  account: async ({server, mailbox}, provide) => {
    const account = await signIn(server, mailbox);
    await account.completeSetup();
    await provide(account);
  },

  demoAccount: async ({server, control}, provide) => {
    await control.post('/demo-account');
    await provide(
      await signIn(
        server,
        await openMailbox(server.fakesUrl, DEMO_EMAIL_ADDRESS),
      ),
    );
  },

  openApp: ({clock, page, context, baseURL}, provide) =>
    provide(async account => {
      if (account) {
        const localStorage = buildDeviceStorage(account);
        await context.setStorageState({
          cookies: [],
          origins: [{origin: new URL(baseURL ?? '').origin, localStorage}],
        });
      }
      await clock.syncBrowser();
      await page.goto('/');
      await expect(
        account
          ? getTab(page, 'Now')
          : page.getByRole('button', {name: 'Connect Gmail'}),
      ).toBeVisible();
    }),
});
