import pg from 'pg';
import {HttpError} from '../http/errors';

/** Runs one statement and returns its rows. The text must be a constant, since it is prepared. */
export type Query = <Row extends pg.QueryResultRow>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

export interface Database {
  query: Query;
  /** `work` must use the query that it is given: the embedded database has one connection. */
  transaction: <T>(work: (query: Query) => Promise<T>) => Promise<T>;
}

// Lost connection, lack of resources, shutdown or timeout, and a read-only standby.
const OUTAGE_STATES = /^(08|53|57|25006)/;

function rethrow(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    !OUTAGE_STATES.test(error.code ?? '')
  )
    throw error;
  throw new HttpError(
    503,
    'database_unavailable',
    'The database is not answering. Try again shortly.',
    {cause: error},
  );
}

const statementNames = new Map<string, string>();

function queryOn(client: pg.Pool | pg.PoolClient): Query {
  return <Row extends pg.QueryResultRow>(text: string, values?: unknown[]) => {
    if (!statementNames.has(text))
      statementNames.set(text, `s${statementNames.size}`);
    return client
      .query<Row>({name: statementNames.get(text), text, values})
      .then(({rows}) => rows, rethrow);
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    query: queryOn(pool),
    async transaction(work) {
      const client = await pool.connect().catch(rethrow);
      const query = queryOn(client);
      let broken = false;
      try {
        await query('BEGIN');
        const result = await work(query);
        await query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}
