import { isOlderVersion } from '@campus/core/app-version';
import { expect, test } from 'vitest';

test.each([
  ['1.9.2', '1.10.0', true],
  ['1.10.0', '1.9.2', false],
  ['1.2.0', '1.2.0', false],
  ['1.2', '1.2.1', true],
  ['2.0.0-beta', '1.9.9', false],
])('version %s is older than the minimum %s: %s', (version, minimumVersion, expected) => {
  expect(isOlderVersion(version, minimumVersion)).toBe(expected);
});
