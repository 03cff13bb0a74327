import type {EntityManager} from 'typeorm';

import type {Message} from './message.entity.js';

/**
 * Reads `columns`, or else all columns. Plain SQL, because every sync runs it
 * several times and `findBy` costs more than the query.
 */
export function findMessagesByIds<Column extends keyof Message = keyof Message>(
  manager: EntityManager,
  accountId: string,
  messageIds: string[],
  columns?: readonly Column[],
): Promise<Pick<Message, Column>[]> {
  const selection = columns?.map(column => `"${column}"`).join(', ') ?? '*';
  return manager.query(
    `SELECT ${selection} FROM message WHERE "accountId" = $1 AND id = ANY($2)`,
    [accountId, messageIds],
  );
}
