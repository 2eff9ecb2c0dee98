import { once } from 'node:events';
import {
  createServer,
  request,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';

/** A number is the status that the call gets, without reaching the server. */
export type Fault = 'lostRequest' | 'lostReply' | 'hang' | number;

/** Decides the fate of a call, named like `POST /attendance`. */
type Saboteur = (call: string) => Fault | undefined | false;

/** The road between one phone and its server, with the faults of a poor signal. */
export async function createNetwork(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const calls: string[] = [];
  const tunnels = new Map<Duplex, Duplex>();
  let saboteur: Saboteur = () => undefined;
  let isDown = false;
  let isSocketDown = false;

  function carryCall(incoming: IncomingMessage, response: ServerResponse) {
    const { method, url = '', headers } = incoming;
    if (isDown) return response.destroy();

    const call = `${method} ${url.replace(/\?.*/, '')}`;
    calls.push(call);
    const fault = saboteur(call);
    if (fault === 'hang') return;
    if (fault === 'lostRequest') return response.destroy();
    if (typeof fault === 'number') return response.writeHead(fault).end();

    const outgoing = request(
      { hostname, port, method, path: url, headers, agent: false },
      reply => {
        if (fault === 'lostReply')
          return reply.resume().on('end', () => response.destroy());
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
      },
    );
    incoming.pipe(outgoing).on('error', () => response.destroy());
    response.on('close', () => outgoing.destroy());
  }

  function carrySocket({ url, headers }: IncomingMessage, phone: Duplex) {
    if (isDown || isSocketDown) return phone.destroy();

    const server = connect(Number(port), hostname);
    const lines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${String(value)}`,
    );
    server.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    tunnels.set(phone, server);

    function cut() {
      tunnels.delete(phone);
      phone.destroy();
      server.destroy();
    }
    phone.pipe(server).on('error', cut).on('close', cut);
    server.pipe(phone).on('error', cut).on('close', cut);
  }

  const proxy = createServer(carryCall).on('upgrade', carrySocket);
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const cutSockets = () => tunnels.forEach(server => server.destroy());

  function setDown(down: boolean) {
    isDown = down;
    if (!down) return;
    cutSockets();
    proxy.closeAllConnections();
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Every call made while the network was up, in order. */
    calls,
    setDown,
    setSocketDown(down: boolean) {
      isSocketDown = down;
      if (down) cutSockets();
    },
    /** What the server says on the open socket no longer reaches the phone. */
    deafenSocket: () =>
      tunnels.forEach((server, phone) => server.unpipe(phone)),
    sabotage(next: Saboteur) {
      saboteur = next;
    },
    failOnce(call: string, fault: Fault) {
      const faults = [fault];
      saboteur = made => made === call && faults.pop();
    },
    close() {
      setDown(true);
      proxy.close();
    },
  };
}
