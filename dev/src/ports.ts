import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** All follow `PORT`, so that two checkouts can run side by side. 0 means any. */
export async function choosePorts(first: number) {
  const port = async (offset: number) =>
    first === 0 ? freePort() : first + offset;
  return { api: await port(0), preview: await port(1), office: await port(2) };
}
