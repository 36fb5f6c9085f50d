import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';

/** Starts an entry point with no settings other than `environment`. */
export function startProcess(entryArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryArguments], {
    cwd: new URL('../..', import.meta.url),
    env: environment,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return { child, result, getOutput: () => output };
}

export async function waitForPort({ getOutput }: ReturnType<typeof startProcess>) {
  const pattern = /Listening on port (\d+)/;
  await expect.poll(getOutput).toMatch(pattern);
  return Number(pattern.exec(getOutput())![1]);
}
