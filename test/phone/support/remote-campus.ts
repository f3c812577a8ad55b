import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let serverProcess: ChildProcess;

async function sendCommand(command: string, ...args: unknown[]) {
  serverProcess.send({ command, args });
  const [{ result, error }] = await once(serverProcess, 'message');
  if (error) throw new Error(`Command ${command} failed in the server process: ${error}`);
  return result;
}

beforeAll(() => {
  serverProcess = fork(join(__dirname, 'campus-process.ts'), { execArgv: ['--import', 'tsx'] });
});
afterEach(() => sendCommand('close'));
afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

/** Starts the real server with an empty database, for the current test. */
export async function startRemoteCampus(options: { now?: string } = {}) {
  return {
    ...(await sendCommand('start', options)),
    /** Runs a function of test/scenarios, which the browser checks share. */
    runScenario: (moduleName: string, exportName: string, ...args) =>
      sendCommand('runScenario', moduleName, exportName, ...args),
    setFlag: (name: string, enabled: boolean) => sendCommand('setFlag', name, enabled),
    updateProfile: (changes: object) => sendCommand('updateProfile', changes),
    disconnectClients: () => sendCommand('disconnectClients'),
  };
}
