import type {Message} from 'src/apis/generatedApi';

import {expect, getMessageRow, getTab, test} from '../support';
import {loadSamples} from './loadSamples';

const RULE_NAME = 'All samples';

for (const {fileName, raw, expected} of loadSamples()) {
  test(fileName, async ({page, account, mailbox, openApp}) => {
    await account.createRule({
      name: RULE_NAME,
      targetIntray: 'weekly',
      conditions: [{field: 'fromDomain', value: 'unused.test', negate: true}],
    });
    const {id} = await mailbox.deliverMessage({raw});
    await openApp(account);
    await getTab(page, 'Weekly').click();
    const row = getMessageRow(page);

    await test.step('is sorted', async () => {
      expect(await mailbox.getLabelNames(id)).toContain('Triage/Weekly');
      await expect(row).toContainText(RULE_NAME);
    });

    await test.step('is listed with its sender and subject', async () => {
      const {items} = await account.api.get<{items: Message[]}>(
        '/messages?intray=weekly',
      );
      expect(items).toMatchObject([
        {fromAddress: expected.fromAddress.toLowerCase()},
      ]);
      // For a sender of the form `address (Name)`, the comment is a valid name.
      const senderText =
        expected.fromName ||
        items[0]?.fromName ||
        expected.fromAddress.toLowerCase();
      await expect(
        row.getByText(senderText, {exact: true}).first(),
      ).toBeVisible();
      await expect(
        row
          .getByText(expected.subject ?? '(no subject)', {exact: true})
          .first(),
      ).toBeVisible();
    });
  });
}
