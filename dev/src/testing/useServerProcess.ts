import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import type { Order, Reply } from './serverProcess';
import type { TestServer } from './TestServer';

/** One real server for a Jest file. React Native's test environment can't host it. */
export function useServerProcess(): TestServer {
  let child: ChildProcess;
  let lastId = 0;
  const waiting = new Map<number, (reply: Reply) => void>();

  function remote(control: Order['control']) {
    return async <Result>(...args: unknown[]) => {
      const id = ++lastId;
      child.send({ id, control, args } satisfies Order);
      const reply = await new Promise<Reply>(resolve =>
        waiting.set(id, resolve),
      );
      if (reply.failure) throw new Error(reply.failure);
      return reply.result as Result;
    };
  }

  const server: TestServer = {
    url: '',
    filesFolder: '',
    setTime: remote('setTime'),
    passMinutes: remote('passMinutes'),
    sweep: remote('sweep'),
    mailsTo: remote('mailsTo'),
    setMailDown: remote('setMailDown'),
    errors: remote('errors'),
    createAgency: remote('createAgency'),
    signInWithoutCode: remote('signInWithoutCode'),
    query: remote('query'),
    startAnother: remote('startAnother'),
    reset: remote('reset'),
    stop: remote('stop'),
  };

  beforeAll(async () => {
    child = fork(path.join(__dirname, 'serverProcess.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    Object.assign(server, (await once(child, 'message'))[0]);
    child.on('message', (reply: Reply) => waiting.get(reply.id)?.(reply));
  });
  beforeEach(() => server.reset());
  afterAll(async () => {
    await server.stop();
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
