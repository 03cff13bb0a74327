import type {MessagePageDto} from '../../src/messages/message-list.dto.js';
import {type TestAccount, requireSuccess} from '../support/index.js';

/** Follows `nextCursor` to the end and returns the subjects in order. */
export async function listAllSubjects(
  account: TestAccount,
  parameters: Record<string, string>,
  path = '/messages',
): Promise<string[]> {
  const {items, nextCursor} = await requireSuccess(
    account.api.get<MessagePageDto>(
      `${path}?${new URLSearchParams(parameters)}`,
    ),
  );
  const laterSubjects = nextCursor
    ? await listAllSubjects(account, {...parameters, cursor: nextCursor}, path)
    : [];
  return [...items.map(message => message.subject), ...laterSubjects];
}
