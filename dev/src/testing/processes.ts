import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { projectRoot } from '../environment';

/** Starts a command, and resolves once its output matches. */
export async function startCommand(
  [command, ...args]: [string, ...string[]],
  env: Record<string, string>,
  ready: RegExp,
) {
  const child = spawn(command, args, {
    cwd: projectRoot,
    env: { ...process.env, ...env },
  });
  const exited = once(child, 'exit');
  let output = '';

  const match = await new Promise<RegExpExecArray>((resolve, reject) => {
    function collect(chunk: Buffer) {
      output += chunk.toString();
      const found = ready.exec(output);
      if (found) resolve(found);
    }
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    child.on('close', code =>
      reject(new Error(`${command} stopped with code ${code}:\n${output}`)),
    );
  });

  return {
    match,
    pid: child.pid,
    output: () => output,
    /** Resolves to its exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}

/** The same, for a TypeScript entry point. */
export function startProcess(
  entry: string,
  env: Record<string, string>,
  ready: RegExp,
) {
  return startCommand(['node', '--import=tsx', entry], env, ready);
}
