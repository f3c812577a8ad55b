import { crashReport } from '@campus/core/features/crashes/contract';
import { describeError } from '@campus/core/features/crashes/describe-error';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const createError = (message: string, stack: string) => Object.assign(new TypeError(message), { stack });

test.each([
  ['V8', '    at Billing (https://campus.example/app/assets/app-1a.js:3:41)', 'Billing app-1a.js:3:41'],
  ['Safari', 'Billing@https://campus.example/app/assets/app-1a.js:3:41', 'Billing app-1a.js:3:41'],
  [
    'Hermes',
    '    at Billing (address at index.android.bundle:1:9001)',
    'Billing index.android.bundle:1:9001',
  ],
])('a %s stack frame keeps its function, file name and position', (_engine, line, expected) => {
  expect(describeError(createError('failed', `TypeError: failed\n${line}`)).frames).toEqual([expected]);
});

test('the message is dropped, even where it looks like a stack frame', () => {
  const message = 'No bill\n    at Maya (okafor.js:1:1)';
  expect(describeError(createError(message, `TypeError: ${message}`))).toEqual({
    errorName: 'TypeError',
    frames: [],
  });
});

test('a thrown value that is not an Error is not quoted', () => {
  expect(describeError('Maya Okafor')).toEqual({ errorName: 'Error', frames: [] });
});

test('any error yields a report that the server accepts', () => {
  fc.assert(
    fc.property(fc.string(), fc.array(fc.string()), (name, lines) => {
      const stack = lines.map((line) => `at ${line} (${line}.js:1:2)`).join('\n');
      const description = describeError(Object.assign(new Error(), { name, stack }));
      const report = { ...description, component: 'Home', platform: 'web', appVersion: '1.0.0' };
      expect(crashReport.safeParse(report).success).toBe(true);
    }),
  );
});
