import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands between servers and PostgreSQL, so that a test can cut them off. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const open = new Set<Socket>();
  let isCut = false;

  const proxy = createServer({ noDelay: true }, near => {
    if (isCut) return near.resetAndDestroy();
    const far = connect(Number(port || 5432), hostname).setNoDelay();
    open.add(near);
    pipeline(near, far, near, () => open.delete(near));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Breaks every connection, and refuses new ones. */
    cut() {
      isCut = true;
      for (const near of open) near.destroy();
    },
    restore() {
      isCut = false;
    },
    close: () => once(proxy.close(), 'close'),
  };
}
