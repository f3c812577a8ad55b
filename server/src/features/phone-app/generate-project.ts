import { execFile } from 'node:child_process';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { PhoneBuild } from '@campus/core/features/phone-app/phone-build';
import { allFlagsOff } from '@campus/core/flags';
import type { Campus } from '../../campus-directory';
import { SetupError } from '../../settings';
import { readBaseMap } from '../map/map-file';
import { drawIcons } from './draw-icons';
import { buildExpoConfig, type ExpoConfig } from './expo-config';

const { resolve: resolveModule } = createRequire(import.meta.url);
const appDirectory = dirname(resolveModule('@campus/app/package.json'));
export const outputDirectory = join(appDirectory, 'generated');

// Until the first reply from /config, the app assumes that no university system is connected.
const noOffers = { signIn: false, courses: false, billing: false, mail: false };

interface ProjectOptions {
  serverUrl: string;
  buildNumber: number;
  /** The module that exports `registerApp`, relative to `outputDirectory`. */
  entryModule?: string;
}

async function readAppJson<T>(fileName: string): Promise<T> {
  return JSON.parse(await readFile(join(appDirectory, fileName), 'utf8')) as T;
}

const renderEntryFile = (entryModule: string): string => `import { registerApp } from '${entryModule}';

registerApp(require('./build.json'), () => require('./map.json'));
`;

async function renderProjectFiles(
  campus: Campus,
  { serverUrl, buildNumber, entryModule = '../index' }: ProjectOptions,
): Promise<Record<string, string>> {
  const { profile, zone, phoneApp } = campus;
  if (!phoneApp)
    throw new SetupError('campus.json has no "phoneApp". Add: "phoneApp": { "id": "edu.example.campus" }');
  const build: PhoneBuild = {
    appId: phoneApp.id,
    serverUrl,
    config: { campus: profile, zone, flags: allFlagsOff, offers: noOffers },
  };
  const { expo: neutralConfig } = await readAppJson<{ expo: ExpoConfig }>('app.json');
  const { version, dependencies } = await readAppJson<{ version: string; dependencies: object }>(
    'package.json',
  );
  const expo = buildExpoConfig(neutralConfig, build, { buildNumber, appleTeamId: phoneApp.appleTeamId });
  const manifest = {
    name: phoneApp.id,
    version,
    private: true,
    dependencies,
    expo: { autolinking: { nativeModulesDir: '../modules' } },
  };
  return {
    'app.json': JSON.stringify({ expo }, null, 2),
    'package.json': JSON.stringify(manifest, null, 2),
    'build.json': JSON.stringify(build),
    'map.json': JSON.stringify((await readBaseMap(campus.directory)) ?? null),
    'index.js': renderEntryFile(entryModule),
    'metro.config.js': "module.exports = require('../configure-metro.cjs')(__dirname);\n",
  };
}

/** Copies the neutral native projects into `outputDirectory`, and has Expo apply the campus's values to the copy. */
export async function generateProject(campus: Campus, options: ProjectOptions): Promise<void> {
  const files = await renderProjectFiles(campus, options);
  await rm(outputDirectory, { recursive: true, force: true });
  for (const name of ['ios', 'android', 'assets']) {
    await cp(join(appDirectory, name), join(outputDirectory, name), { recursive: true });
  }
  for (const [name, contents] of Object.entries(files))
    await writeFile(join(outputDirectory, name), contents);
  await drawIcons(join(campus.directory, 'icon.png'), join(outputDirectory, 'assets'));
  await promisify(execFile)(
    process.execPath,
    [resolveModule('expo/bin/cli'), 'prebuild', '--no-clean', '--no-install'],
    {
      cwd: outputDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
