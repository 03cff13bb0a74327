import type {EntityManager} from 'typeorm';

import type {Message} from './message.entity.js';

/** Plain SQL, because every sync runs it several times and `findBy` costs more than the query. */
export function findMessagesByIds(
  manager: EntityManager,
  accountId: string,
  messageIds: string[],
): Promise<Message[]> {
  return manager.query(
    'SELECT * FROM message WHERE "accountId" = $1 AND id = ANY($2)',
    [accountId, messageIds],
  );
}
