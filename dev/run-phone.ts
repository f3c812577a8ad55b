import { spawn } from 'node:child_process';
import { readCampus } from '@campus/server/campus-directory';
import { generateProject, outputDirectory } from '@campus/server/features/phone-app/generate-project';
import { sampleCampusDirectory } from './sample-server';

const [platform, ...expoOptions] = process.argv.slice(2);
const port = process.env.PORT || '3000';

console.log(`Generating the sample campus's project. It connects to "npm run dev" on port ${port}.`);
await generateProject(await readCampus(sampleCampusDirectory, Date.now()), {
  serverUrl: `http://localhost:${port}`,
  buildNumber: 1,
  entryModule: '../../dev/app/index',
});

// On Android, localhost is the device itself until the port is forwarded.
const portForwarder =
  platform === 'android'
    ? spawn('adb', ['wait-for-device', 'reverse', `tcp:${port}`, `tcp:${port}`])
    : undefined;
portForwarder?.on('error', () =>
  console.error(`adb is not on the PATH. Add it, then run: adb reverse tcp:${port} tcp:${port}`),
);

spawn('npx', ['expo', `run:${platform}`, ...expoOptions], {
  cwd: outputDirectory,
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
}).on('exit', (code) => {
  portForwarder?.kill();
  process.exitCode = code ?? 1;
});
