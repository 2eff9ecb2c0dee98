import { DatabaseError, type Pool, type PoolClient } from 'pg';
import type { Sql } from 'sql-template-tag';
import { isDatabaseOutage } from './outage';

/** Runs statements, on the pool or inside a transaction. */
export type Db = {
  many<Row>(statement: Sql): Promise<Row[]>;
  maybeOne<Row>(statement: Sql): Promise<Row | null>;
  /** For a statement that always returns a row. */
  one<Row>(statement: Sql): Promise<Row>;
  /** Resolves to the number of rows that it changed. */
  run(statement: Sql): Promise<number>;
  /** For a library that runs statements of its own. */
  connection: Pool | PoolClient;
};

export type Transaction = Db & { afterCommit(effect: () => void): void };

export type Database = Db & {
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
};

const statementNames = new Map<string, string>();

/** A named statement is parsed once a connection, and not once a call. */
function prepared({ text, values }: Sql) {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return { name, text, values };
}

function runOn(connection: Pool | PoolClient): Db {
  async function many<Row>(statement: Sql) {
    const { rows } = await connection.query(prepared(statement));
    return rows as Row[];
  }
  return {
    connection,
    many,
    async maybeOne<Row>(statement: Sql) {
      const [row] = await many<Row>(statement);
      return row ?? null;
    },
    async one<Row>(statement: Sql) {
      const [row] = await many<Row>(statement);
      if (!row) throw new Error(`No row came from: ${statement.text}`);
      return row;
    },
    async run(statement) {
      const { rowCount } = await connection.query(prepared(statement));
      return rowCount ?? 0;
    },
  };
}

function rollsBack(client: PoolClient): Promise<boolean> {
  return client.query('rollback').then(
    () => true,
    () => false,
  );
}

export function createDatabase(pool: Pool): Database {
  return {
    ...runOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      const effects: (() => void)[] = [];
      let isBroken = false;
      try {
        await client.query('begin');
        const result = await work({
          ...runOn(client),
          afterCommit: effect => effects.push(effect),
        });
        await client.query('commit');
        effects.forEach(effect => effect());
        return result;
      } catch (error) {
        // Closing a connection rolls back too, and waits for no answer.
        isBroken = isDatabaseOutage(error) || !(await rollsBack(client));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
  };
}

/** For `catch`: turns a broken constraint, by its name, into a refusal. */
export function explainConstraints(refusals: Record<string, () => Error>) {
  return (error: unknown): never => {
    const constraint = error instanceof DatabaseError && error.constraint;
    const refusal = constraint ? refusals[constraint] : undefined;
    throw refusal ? refusal() : error;
  };
}
