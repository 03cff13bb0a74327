import {chunk} from 'es-toolkit';
import type {
  EntityManager,
  EntityTarget,
  ObjectLiteral,
  QueryDeepPartialEntity,
} from 'typeorm';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const MAX_ROWS_PER_STATEMENT = 1000;

/** Inserts any number of rows, and skips those that violate a unique constraint. */
export async function insertIgnoringConflicts<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  rows: QueryDeepPartialEntity<Entity>[],
): Promise<void> {
  for (const values of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await manager
      .createQueryBuilder()
      .insert()
      .into(entity)
      .values(values)
      .orIgnore()
      .updateEntity(false)
      .execute();
  }
}
