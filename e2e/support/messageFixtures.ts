import {test as base} from './fixtures';
import {getMessageRow, getTab} from './locators';
import type {MessageInput} from './mailbox';

type MessageFixtures = {
  /** Delivers a message with the subject "Lease renewal", and opens it in the app. */
  openMessage: (input: MessageInput) => Promise<{id: string; threadId: string}>;
};

export const test = base.extend<MessageFixtures>({
  openMessage: ({page, account, mailbox, openApp}, provide) =>
    provide(async input => {
      const subject = 'Lease renewal';
      const message = await mailbox.deliverMessage({
        from: 'Priya Raman <priya@raman.test>',
        subject,
        ...input,
      });
      await openApp(account);
      await getTab(page, 'Daily').click();
      await getMessageRow(page, subject).first().click();
      return message;
    }),
});
