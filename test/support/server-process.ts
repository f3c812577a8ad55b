import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { sampleCampusDirectory } from '../../dev/sample-server';
import { SECRET_KEY } from './campus';
import { freePort } from './free-port';

/** Starts the built production server as a child process, which lasts until the test ends. */
export async function startServerProcess(settings: Record<string, string>, cwd = '.') {
  const PORT = String(await freePort());
  const url = `http://localhost:${PORT}`;
  const env = {
    HOST: '127.0.0.1',
    PORT,
    PUBLIC_URL: url,
    CAMPUS_DIR: sampleCampusDirectory,
    SECRET_KEY,
    ...settings,
  };
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));

  /** Returns the exit code. */
  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await exited;
    return exitCode;
  }

  onTestFinished(() => stop('SIGKILL'));
  await expect.poll(() => log).toContain(`127.0.0.1:${PORT}`);
  return { url, stop, getLog: () => log };
}
