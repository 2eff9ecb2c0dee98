import type { Page } from '@rotalight/core/api/paging';
import type { Route } from '@rotalight/server/routes/route';
import request from 'supertest';
import { recordFrom, type Client } from '../client';
import { pdfOfSize } from '../files';
import type { Scene } from './scene';

const STALLED_AFTER_MS = 20_000;

export type Call = {
  params?: Record<string, string | undefined>;
  query?: object;
  headers?: Record<string, string>;
  body?: object;
  /** Sent as a CSV's header and its one row. */
  csvRow?: Record<string, string>;
  /** Sent with a PDF, as a multipart form. */
  form?: Record<string, string>;
  /** Something of the owner's that the answer holds, and nobody else's may. */
  shows?: string;
  /** What it names is open to every worker of the agency. */
  isAgencyWide?: boolean;
  /** The same, for just one of its fields. */
  agencyWideField?: string;
  /** Fields in which somebody else's id is passed over, and not refused. */
  lenientFields?: string[];
};

/** By route: makes the records that a call needs, and gives the call that succeeds. */
export type Examples = Record<string, (scene: Scene) => Call | Promise<Call>>;

type Maker = (scene: Scene) => Promise<{ id: string } | null | undefined>;

export const review = {
  body: { decision: 'rejected', reason: 'Not this time.' },
};

export const bare = () => ({});

/** A call with a new record's id in its path. */
export function naming(make: Maker, rest?: Call) {
  return async (scene: Scene) => ({
    params: { id: (await make(scene))?.id },
    ...rest,
  });
}

/** A call whose answer holds a new record. */
export function listing(make: Maker, rest?: Call) {
  return async (scene: Scene) => ({
    shows: String((await make(scene))?.id),
    ...rest,
  });
}

/** A call whose answer counts a new record as one. */
export function counting(
  make: (scene: Scene) => Promise<unknown>,
  rest?: Call,
) {
  return async (scene: Scene) => {
    await make(scene);
    return { shows: '":1', ...rest };
  };
}

export async function firstIn(client: Client, list: string) {
  return (await recordFrom<Page<{ id: string }>>(client.get(list))).items[0];
}

export function nameOf({ method, path }: Route): string {
  return `${method.toUpperCase()} ${path}`;
}

export function callerIn(scene: Scene, { roles }: Route): Client | null {
  if (!roles) return null;
  return roles.includes('staff') ? scene.worker : scene.coordinator;
}

/** Through bytes, as half of a surrogate pair has no URL encoding. */
function encode(value: unknown) {
  return encodeURIComponent(Buffer.from(String(value)).toString());
}

export function send(
  url: string,
  route: Route,
  call: Call,
  caller: Client | null,
) {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encode(call.params?.[name]),
  );
  const query = Object.entries(call.query ?? {}).flatMap(
    ([name, value]: [string, unknown]) =>
      [value ?? []].flat().map(each => `${name}=${encode(each)}`),
  );
  const api = request(url);
  const sending = api[route.method](`${path}?${query.join('&')}`);

  if (caller) sending.auth(caller.tokens.accessToken, { type: 'bearer' });
  if (call.body !== undefined)
    sending.type('json').send(JSON.stringify(call.body));
  if (call.csvRow) {
    const lines = [Object.keys(call.csvRow), Object.values(call.csvRow)];
    sending.type('csv').send(lines.join('\n'));
  }
  if (call.form)
    sending
      .field('id', String(call.form.id))
      .attach('file', pdfOfSize(100), 'a.pdf');
  return sending.set(call.headers ?? {}).timeout(STALLED_AFTER_MS);
}
