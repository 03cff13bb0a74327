import {sortBy} from 'es-toolkit';
import type {EntityManager} from 'typeorm';

import {LabelChange} from '../triage/label-change.entity.js';
import {LabelWrite} from './label-write.entity.js';

const INSERT_COLUMNS =
  '"accountId", "messageId", "addLabelIds", "removeLabelIds", "removesInbox", confirmed, "expiresAt"';

// Both lists are sorted here. With ORDER BY, a plan that was cached while the
// table was empty reads every account's rows through the primary key.

export async function listLabelChanges(
  manager: EntityManager,
  accountId: string,
): Promise<LabelChange[]> {
  const changes = await manager.findBy(LabelChange, {accountId});
  return sortBy(changes, [change => Number(change.sequence)]);
}

export async function listLabelWrites(
  manager: EntityManager,
  accountId: string,
): Promise<LabelWrite[]> {
  const writes = await manager.findBy(LabelWrite, {accountId});
  return sortBy(writes, [write => Number(write.id)]);
}

/** One statement serves any row count, so it is prepared once. */
export async function insertLabelWrites(
  manager: EntityManager,
  writes: Omit<LabelWrite, 'id'>[],
): Promise<LabelWrite[]> {
  return writes.length === 0
    ? []
    : manager.query(
        `INSERT INTO label_write (${INSERT_COLUMNS})
         SELECT ${INSERT_COLUMNS} FROM json_populate_recordset(NULL::label_write, $1)
         RETURNING *`,
        [JSON.stringify(writes)],
      );
}

/** Also applies the writes to their messages' known labels. */
export async function confirmLabelWrites(
  manager: EntityManager,
  writeIds: string[],
): Promise<void> {
  await manager.query(
    `WITH confirmed_write AS (UPDATE label_write SET confirmed = true WHERE id = ANY($1) RETURNING *)
     UPDATE message
     SET "gmailLabelIds" = ARRAY(
       SELECT unnest("gmailLabelIds" || "addLabelIds") EXCEPT SELECT unnest("removeLabelIds")
     )
     FROM confirmed_write
     WHERE message."accountId" = confirmed_write."accountId" AND message.id = "messageId"`,
    [writeIds],
  );
}
