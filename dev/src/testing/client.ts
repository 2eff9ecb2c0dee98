import type { SignIn, Tokens } from '@rotalight/core/auth/schemas';
import request, { type Response, type Test } from 'supertest';
import type { TestServer } from './TestServer';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Headers = Record<string, string>;

export type Client = ReturnType<typeof createClient>;

/** Calls the API as one person, refreshing when a moved clock ends the token. */
export function createClient(url: string, { user, ...tokens }: SignIn) {
  async function call(
    method: Method,
    path: string,
    prepare: (call: Test) => Test,
  ) {
    const attempt = () =>
      prepare(
        request(url)[method](path).auth(tokens.accessToken, { type: 'bearer' }),
      );
    const response = await attempt();
    if (response.status !== 401) return response;

    const refreshed = await request(url).post('/auth/refresh').send(tokens);
    if (!refreshed.ok) return response;
    Object.assign(tokens, refreshed.body as Tokens);
    return attempt();
  }

  const sender =
    (method: Method) =>
    (path: string, body?: object | string, headers: Headers = {}) =>
      call(method, path, each => each.set(headers).send(body));

  return {
    ...user,
    tokens,
    call,
    get: sender('get'),
    post: sender('post'),
    put: sender('put'),
    patch: sender('patch'),
    delete: sender('delete'),
  };
}

/** The record from a call that has to succeed. */
export async function recordFrom<Record>(
  call: Promise<Response>,
): Promise<Record> {
  const response = await call;
  if (response.error)
    throw new Error(`${response.error.message}: ${response.text}`);
  return response.body as Record;
}

export async function newestCode(
  server: TestServer,
  email: string,
): Promise<string> {
  const mails = await server.mailsTo(email);
  const code = mails.flatMap(mail => /^\d{6}/.exec(mail.subject) ?? []).at(-1);
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}

export async function askForCode(server: TestServer, email: string) {
  await recordFrom(request(server.url).post('/auth/code').send({ email }));
  return newestCode(server, email);
}

export async function signIn(
  server: TestServer,
  email: string,
  agencyId: string,
) {
  const code = await askForCode(server, email);
  const verify = request(server.url)
    .post('/auth/verify')
    .send({ email, code, agencyId });
  return createClient(server.url, await recordFrom<SignIn>(verify));
}
