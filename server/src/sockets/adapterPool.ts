import type { Pool, PoolClient } from 'pg';

/**
 * The pool as the socket adapter sees it. The adapter borrows a connection to
 * listen on, but never returns one that is cut, and goes on asking for another
 * even after it is closed.
 */
export function lendToAdapter(pool: Pool, onConnect: () => void) {
  let listener: PoolClient | undefined;
  let isStopped = false;

  /** An answer of either kind would start the adapter off again. */
  const noAnswer = new Promise<never>(() => undefined);

  async function connect() {
    if (isStopped) return noAnswer;
    const client = await pool.connect();
    if (isStopped || listener) {
      client.release();
      return noAnswer;
    }

    listener = client;
    client.once('end', () => {
      listener = undefined;
      client.release(true);
    });
    onConnect();
    return client;
  }

  return {
    pool: { query: pool.query.bind(pool), connect } as Pool,
    stop() {
      isStopped = true;
    },
  };
}
