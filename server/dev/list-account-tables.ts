import type {DataSource} from 'typeorm';

/** Returns the tables, the job queue's included, with `accountId` in any column of any row. */
export async function listAccountTables(
  dataSource: DataSource,
  accountId: string,
): Promise<string[]> {
  const tables = await dataSource.query<{name: string}[]>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames: string[] = [];
  for (const {name} of tables) {
    const rows = await dataSource.query<unknown[]>(
      `SELECT 1 FROM ${name} AS record WHERE strpos(record::text, $1) > 0 LIMIT 1`,
      [accountId],
    );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
