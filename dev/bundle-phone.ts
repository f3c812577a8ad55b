import { execFileSync } from 'node:child_process';
import { readCampus } from '@campus/server/campus-directory';
import { generateProject, outputDirectory } from '@campus/server/features/phone-app/generate-project';
import { sampleCampusDirectory } from './sample-server';

// Compiles the release entry point to Hermes bytecode for both platforms, which needs neither SDK.
await generateProject(await readCampus(sampleCampusDirectory, Date.now()), {
  serverUrl: 'https://app.wrenfield.example',
  buildNumber: 1,
});
execFileSync('npx', ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'], {
  cwd: outputDirectory,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
