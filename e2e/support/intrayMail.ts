import {expect} from '@playwright/test';

import type {Account} from './account';
import type {Mailbox} from './mailbox';

/** Delivers one message for each subject, oldest first, and returns their ids. */
export async function deliverMessages(mailbox: Mailbox, subjects: string[]) {
  const ids: string[] = [];
  for (const subject of subjects) {
    const {id} = await mailbox.deliverMessage({
      from: 'Ana Duarte <ana@team.test>',
      subject,
    });
    ids.push(id);
  }
  return ids;
}

/** Delivers `count` messages concurrently, in no particular order. */
export function deliverBurst(mailbox: Mailbox, count: number) {
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      deliverMessages(mailbox, [`Update ${index + 1}`]),
    ),
  );
}

/** Sorts the mail of `deliverMessages` into `targetIntray`. */
export function createTeamRule(
  account: Account,
  targetIntray: 'now' | 'daily',
) {
  return account.createDomainRule('Team', 'team.test', targetIntray);
}

/** Waits until exactly the messages with `expectedSubjects` have the label in Gmail. */
export async function expectLabelledSubjects(
  mailbox: Mailbox,
  labelName: string,
  expectedSubjects: string[],
) {
  const listSubjects = async () =>
    (await mailbox.listMessages())
      .filter(message => message.labelNames.includes(labelName))
      .map(message => message.subject)
      .sort();
  await expect.poll(listSubjects).toEqual(expectedSubjects.toSorted());
}
