import type {Db} from 'pg-boss';
import type {QueryRunner} from 'typeorm';

import type {Queue} from './queue.js';

/** The payload names the queue that has a new job. */
export const NOTIFICATION_CHANNEL = 'job_enqueued';

export async function executeSql(
  queryRunner: QueryRunner,
  text: string,
  values?: unknown[],
): ReturnType<Db['executeSql']> {
  const {records} = await queryRunner.query(text, values, true);
  return {rows: records};
}

/** In a transaction, PostgreSQL delivers the notification at the commit. */
export async function notifyWorkers(db: Db, queue: Queue): Promise<void> {
  await db.executeSql('SELECT pg_notify($1, $2)', [
    NOTIFICATION_CHANNEL,
    queue.name,
  ]);
}

/**
 * Locks the account's waiting job until the commit, and returns whether it has one.
 * `boss.upsert` joins the table with itself, which is quadratic in the backlog
 * when the statistics predate that backlog.
 */
export async function updateWaitingJob(
  db: Db,
  queue: Queue,
  accountId: string,
  priority: number | undefined,
): Promise<boolean> {
  const {rows} = await db.executeSql(
    `UPDATE pgboss.job SET priority = coalesce($3, priority)
     WHERE name = $1 AND singleton_key = $2 AND state < 'active' RETURNING id`,
    [queue.name, accountId, priority],
  );
  return rows.length > 0;
}

/** Replaces the plans that were made for an almost empty table. Autovacuum can take a minute to do so. */
export async function analyzeJobTable(db: Db): Promise<void> {
  await db.executeSql('ANALYZE (SKIP_LOCKED) pgboss.job');
}
