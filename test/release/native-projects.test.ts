import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve } from 'node:path';
import { describe, expect, test } from 'vitest';
import appManifest from '../../app/package.json';

// `npm run bundle:phone` generates this project for the sample campus.
const PROJECT_DIRECTORY = 'app/generated';

function runCommand(command: string, cwd = PROJECT_DIRECTORY) {
  const [file, ...args] = command.split(' ');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' };
  return execFileSync(file, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

const readProjectFile = (path: string) => readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');

/** File contents by path. Xcode object ids are random, so they are masked. */
function readTree(directory: string) {
  const paths = readdirSync(directory, { recursive: true, withFileTypes: true })
    // The template's .gitignore excludes project.xcworkspace, which Xcode recreates.
    .filter((entry) => entry.isFile() && !entry.parentPath.includes('project.xcworkspace'))
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths.map((path) => [
      relative(directory, path),
      readFileSync(path, 'latin1').replace(/\b[0-9A-F]{24}\b/g, 'ID'),
    ]),
  );
}

describe.each(['ios', 'android'])('%s', (platform) => {
  test('the committed project matches app.json (to regenerate it: npm run generate:native -w app)', () => {
    const outputDirectory = join(PROJECT_DIRECTORY, 'neutral');
    for (const name of ['app.json', 'package.json', 'assets']) {
      cpSync(join('app', name), join(outputDirectory, name), { recursive: true });
    }
    runCommand(`npx expo prebuild --clean --no-install --platform ${platform}`, outputDirectory);
    expect(readTree(join('app', platform))).toEqual(readTree(join(outputDirectory, platform)));
  });

  test('autolinking finds every dependency that has native code', () => {
    const runAutolinking = (command: string) =>
      JSON.parse(runCommand(`npx expo-modules-autolinking ${command} --json`));
    const linkedNames = [
      ...runAutolinking(`resolve --platform ${platform === 'ios' ? 'apple' : platform}`).modules.map(
        ({ packageName }) => packageName,
      ),
      ...Object.keys(runAutolinking(`react-native-config --platform ${platform}`).dependencies),
    ];
    const nativeNames = Object.keys(appManifest.dependencies).filter((name) =>
      existsSync(join('node_modules', name, platform)),
    );
    expect(nativeNames).toContain('expo-notifications');
    expect(linkedNames).toEqual(expect.arrayContaining([...nativeNames, 'campus-system']));
  });

  test('codegen accepts the native libraries', () => {
    const script = '../../node_modules/react-native/scripts/generate-codegen-artifacts.js';
    runCommand(`node ${script} --path . --targetPlatform ${platform} --outputPath codegen/${platform}`);
    const generatedPaths = readdirSync(join(PROJECT_DIRECTORY, 'codegen', platform), {
      recursive: true,
    }).join();
    for (const library of ['MapLibreReactNativeSpec', 'rnscreens', 'rnsvg', 'safeareacontext'])
      expect(generatedPaths).toContain(library);
  });

  test('the release bundle has no module from dev/, test/ or the web device', () => {
    const bundlePath = JSON.parse(readProjectFile('dist/metadata.json')).fileMetadata[platform].bundle;
    const { sources } = JSON.parse(readProjectFile(`dist/${bundlePath}.map`));
    const ownSources = sources.filter((path: string) => !path.includes('node_modules'));
    expect(bundlePath).toMatch(/\.hbc$/);
    expect(ownSources).toContainEqual(expect.stringContaining('native-device'));
    expect(ownSources.filter((path: string) => /\/(dev|test|device\/web)\//.test(path))).toEqual([]);
  });
});

test('Metro serves a debug build one bundle with every screen', () => {
  const { server } = createRequire(import.meta.url)(resolve(PROJECT_DIRECTORY, 'metro.config.js'));
  const requestUrl = '/.expo/.virtual-metro-entry.bundle?platform=android&dev=true&lazy=true';
  expect(server.rewriteRequestUrl(requestUrl)).toMatch(/^\/index\.bundle\?.*lazy=false/);
});

test("the generated projects carry the campus's id and link host", () => {
  expect(readProjectFile('android/app/build.gradle')).toContain("applicationId 'example.wrenfield.campus'");
  expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:host="app.wrenfield.example"',
  );
  expect(readProjectFile('ios/Campus.xcodeproj/project.pbxproj')).toContain(
    'PRODUCT_BUNDLE_IDENTIFIER = "example.wrenfield.campus"',
  );
  expect(readProjectFile('ios/Campus/Campus.entitlements')).toContain('applinks:app.wrenfield.example');
});

test('the Android manifest requests only the expected permissions', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[a-z.]+(\w+)"\/>/g)].map(
    ([, name]) => name,
  );
  expect(permissions).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('only the Android debug build uses the debug key', () => {
  const buildTypes = [
    ...readProjectFile('android/app/build.gradle').matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g),
  ].map(([, name]) => name);
  expect(buildTypes).toEqual(['debug']);
});

test('the iOS project has no push entitlement', () => {
  expect(readProjectFile('ios/Campus/Campus.entitlements')).not.toContain('aps-environment');
});
