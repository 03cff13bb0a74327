import {range} from 'es-toolkit';

import type {
  SuggestionDto,
  SuggestionListDto,
} from '../../src/suggestions/suggestion.dto.js';
import {
  type TestAccount,
  type TestServer,
  requireSuccess,
} from '../support/index.js';

export const SENDER = 'Dana Okafor <dana@team.test>';

/** An account with 100 messages, whose user opened 3 messages from `SENDER` in Gmail as they arrived. */
export async function createObservedAccount(
  server: TestServer,
  timezone?: string,
): Promise<TestAccount> {
  const account = await server.createTestAccount({
    timezone,
    existingMessages: range(97).map(() => ({from: 'news@shop.test'})),
  });
  for (const index of range(3)) {
    const {id} = await account.deliverMessage({
      from: SENDER,
      subject: `Contract draft ${index}`,
    });
    account.mailbox.modifyLabels(id, {remove: ['UNREAD']});
  }
  await account.sync();
  return account;
}

export async function listSuggestions(
  account: TestAccount,
): Promise<SuggestionDto[]> {
  const {items} = await requireSuccess(
    account.api.get<SuggestionListDto>('/suggestions'),
  );
  return items;
}
