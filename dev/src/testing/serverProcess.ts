import { runCommand } from '@rotalight/server/commands/runCommand';
import { startTestServer } from './startTestServer';
import type { ServerControls } from './TestServer';

export type Order = {
  id: number;
  control: keyof ServerControls;
  args: unknown[];
};
export type Reply = { id: number; result?: unknown; failure?: string };

/** The test server in a process of its own, worked by messages from its parent. */
runCommand(async () => {
  const server = await startTestServer();
  const reply = (message: Reply) => process.send?.(message);

  process.on('message', ({ id, control, args }: Order) => {
    (server[control] as (...args: unknown[]) => Promise<unknown>)(...args).then(
      result => reply({ id, result }),
      (error: unknown) => reply({ id, failure: String(error) }),
    );
  });
  process.on('disconnect', () => process.exit());
  process.send?.({ url: server.url, filesFolder: server.filesFolder });
});
