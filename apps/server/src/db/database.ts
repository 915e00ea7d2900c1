import pg from 'pg';
import {HttpError} from '../http/errors';

/** Runs one statement and returns its rows. The text must be a constant, since it may be prepared. */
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

function nameOf(text: string) {
  if (!statementNames.has(text))
    statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

interface Manner {
  /** Whether statements are planned once for each connection. */
  prepare?: boolean;
  /** How long a transaction may hold its locks after its server has gone silent. 0 is for ever. */
  abandonAfterMs?: number;
}

export function createDatabase(
  pool: pg.Pool,
  {prepare = false, abandonAfterMs = 0}: Manner = {},
): Database {
  const queryOn =
    (client: pg.Pool | pg.PoolClient): Query =>
    <Row extends pg.QueryResultRow>(text: string, values?: unknown[]) =>
      client
        .query<Row>({name: prepare ? nameOf(text) : undefined, text, values})
        .then(({rows}) => rows, rethrow);
  // Set for each transaction, since PgBouncer refuses it as a start-up parameter.
  const begin = `BEGIN; SET LOCAL idle_in_transaction_session_timeout = ${abandonAfterMs}`;

  return {
    query: queryOn(pool),
    async transaction(work) {
      const client = await pool.connect().catch(rethrow);
      const query = queryOn(client);
      let broken = false;
      try {
        await client.query(begin).catch(rethrow);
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
