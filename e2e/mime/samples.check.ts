import type {Locator, Page} from '@playwright/test';
import {difference} from 'es-toolkit';

import type {Message} from 'src/apis/generatedApi';

import {
  type Account,
  expect,
  getMessageBody,
  getMessageRow,
  getTab,
  interceptRemoteRequests,
  test,
} from '../support';
import {type ExpectedValues, loadSamples} from './loadSamples';

const RULE_NAME = 'All samples';
const TIMEOUT_PER_SAMPLE_MS = 30_000;

async function getNewestMessage({api}: Account): Promise<Message | undefined> {
  const {items} = await api.get<{items: Message[]}>(
    '/messages?intray=weekly&limit=1',
  );
  return items[0];
}

async function checkRow(
  row: Locator,
  message: Message | undefined,
  expected: ExpectedValues,
) {
  const expectedAddress = expected.fromAddress.toLowerCase();
  expect.soft(message?.fromAddress).toBe(expectedAddress);
  // For a sender of the form `address (Name)`, the comment is a valid name.
  const senderText = expected.fromName || message?.fromName || expectedAddress;
  for (const text of [
    senderText,
    expected.subject ?? '(no subject)',
    RULE_NAME,
  ]) {
    await expect.soft(row.getByText(text, {exact: true}).first()).toBeVisible();
  }
}

async function checkOpenMessage(page: Page, expected: ExpectedValues) {
  await page.getByRole('button', {name: 'Forward', exact: true}).waitFor();
  if (expected.bodyPhrase !== null) {
    await expect
      .soft(getMessageBody(page))
      .toContainText(expected.bodyPhrase, {useInnerText: true});
  }
  for (const name of difference(
    expected.attachmentFileNames,
    expected.inlineFileNames,
  )) {
    await expect.soft(page.getByText(name, {exact: true})).toBeVisible();
  }
  await Promise.all(page.frames().map(frame => frame.waitForLoadState()));
}

// One test with a step per sample, because loading the app takes longer than checking a sample.
test('sorts, lists and opens every sample', async ({
  page,
  account,
  mailbox,
  openApp,
}, testInfo) => {
  const samples = loadSamples();
  test.setTimeout(testInfo.timeout + samples.length * TIMEOUT_PER_SAMPLE_MS);
  await account.createRule({
    name: RULE_NAME,
    targetIntray: 'weekly',
    conditions: [{field: 'fromDomain', value: 'unused.test', negate: true}],
  });
  const deliveredSamples = [];
  for (const {raw, ...sample} of samples) {
    deliveredSamples.push({
      ...sample,
      ...(await mailbox.deliverMessage({raw})),
    });
  }
  await openApp(account);
  const remoteUrls = await interceptRemoteRequests(page);
  await getTab(page, 'Weekly').click();
  const firstRow = getMessageRow(page).first();
  const archiveButton = page.getByRole('button', {
    name: 'Archive',
    exact: true,
  });

  // Archiving a sample makes the next older one the first row.
  for (const {id, fileName, expected} of deliveredSamples.reverse()) {
    await test.step(fileName, async () => {
      await expect.poll(() => getNewestMessage(account)).toMatchObject({id});
      expect.soft(await mailbox.getLabelNames(id)).toContain('Triage/Weekly');
      await checkRow(firstRow, await getNewestMessage(account), expected);
      await firstRow.click();
      await checkOpenMessage(page, expected);
      expect.soft(remoteUrls.splice(0)).toEqual([]);
      await archiveButton.click();
      await expect(archiveButton).toBeHidden();
    });
  }
});
