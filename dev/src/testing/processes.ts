import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { projectRoot } from '../environment';

/** Runs a TypeScript entry point, and resolves once its output matches. */
export async function startProcess(
  entry: string,
  env: Record<string, string>,
  ready: RegExp,
) {
  const child = spawn('node', ['--import=tsx', entry], {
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
    child.on('exit', () => reject(new Error(`${entry} stopped:\n${output}`)));
  });

  return {
    match,
    pid: child.pid,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
