import {Client, DatabaseError, type QueryResult} from 'pg';

/** A bulk insert has another text for each row count, and each prepared statement stays in PostgreSQL's memory. */
const MAX_PARAMETER_COUNT = 32;
/** The SQLSTATE of "cached plan must not change result type". */
const FEATURE_NOT_SUPPORTED = '0A000';

/** Prepares each parameterised statement at its first use. TypeORM and pg-boss cannot name a statement. */
export class PreparingClient extends Client {
  private readonly namesByText = new Map<string, string>();
  private preparedCount = 0;

  // oxlint-disable-next-line typescript/no-explicit-any -- The overloads have no common return type.
  override query(...args: unknown[]): any {
    const [text, values, callback] = args;
    return !callback &&
      typeof text === 'string' &&
      Array.isArray(values) &&
      values.length <= MAX_PARAMETER_COUNT
      ? this.runPrepared(text, values)
      : super.query(...(args as Parameters<Client['query']>));
  }

  private async runPrepared(
    text: string,
    values: unknown[],
  ): Promise<QueryResult> {
    const name =
      this.namesByText.get(text) ?? `statement_${++this.preparedCount}`;
    this.namesByText.set(text, name);
    try {
      return await super.query({name, text, values});
    } catch (error) {
      if (
        error instanceof DatabaseError &&
        error.code === FEATURE_NOT_SUPPORTED
      ) {
        // A migration changed the result's columns. The job's retry prepares the text again.
        this.namesByText.delete(text);
      }
      throw error;
    }
  }
}
