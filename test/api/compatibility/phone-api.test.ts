import { readFile, writeFile } from 'node:fs/promises';
import { isEditorAccess } from '@campus/core/access';
import type { Endpoint } from '@campus/core/api/endpoint';
import { openEnum, tolerantList } from '@campus/core/api/schemas';
import { describe, expect } from 'vitest';
import * as z from 'zod/mini';
import { test } from '../../support/api-test';
import { describeContract } from './describe-contract';
import { findBreakingChanges } from './find-breaking-changes';

const baselineFile = new URL('baseline.jsonl', import.meta.url);

// Renew the baseline at each release: UPDATE_API_BASELINE=1 npx vitest run phone-api
test('the API is compatible with released phone apps', async ({ campus }) => {
  // The console is deployed with the server, so its endpoints may change freely.
  const current = describeContract(campus.endpoints.filter(({ access }) => !isEditorAccess(access)));
  if (process.env.UPDATE_API_BASELINE)
    await writeFile(baselineFile, current.map((entry) => `${JSON.stringify(entry)}\n`).join(''));

  const lines = (await readFile(baselineFile, 'utf8')).trim().split('\n');
  const baseline = lines.map((line) => JSON.parse(line));
  expect(findBreakingChanges(baseline, current)).toEqual([]);
});

describe('the compatibility check', () => {
  const input = z.object({ query: z.optional(z.string().check(z.maxLength(50))) });
  const item = z.object({ title: z.string(), kind: z.enum(['a']), tag: openEnum(['a'], 'a') });
  const changeInput = (shape: z.core.$ZodLooseShape) => ({ input: z.extend(input, shape) });
  const changeItem = (shape: z.core.$ZodLooseShape) => ({ output: tolerantList(z.extend(item, shape)) });
  const original: Endpoint = {
    method: 'GET',
    path: '/items',
    summary: '',
    access: 'public',
    input,
    output: tolerantList(item),
  };
  const compareWithOriginal = (change: Partial<Endpoint>) =>
    findBreakingChanges(describeContract([original]), describeContract([{ ...original, ...change }]));

  test.each<[string, Partial<Endpoint>]>([
    ['/items: removed', { path: '/things' }],
    ['/items: access changed', { access: 'student' }],
    ['request.page: added as required', changeInput({ page: z.int() })],
    ['request.query: required changed', changeInput({ query: z.string() })],
    [
      'request.query: maxLength changed',
      changeInput({ query: z.optional(z.string().check(z.maxLength(9))) }),
    ],
    ['response[].title: removed', { output: tolerantList(z.omit(item, { title: true })) }],
    ['response[].title: required changed', changeItem({ title: z.optional(z.string()) })],
    ['response[].title: types changed', changeItem({ title: z.nullable(z.string()) })],
    ['response[].kind: values changed', changeItem({ kind: z.enum(['a', 'b']) })],
  ])('reports %s', (expected, change) => {
    expect(compareWithOriginal(change)).toContainEqual(expect.stringContaining(expected));
  });

  test.each<[string, Partial<Endpoint>]>([
    ['an optional request field', changeInput({ page: z.optional(z.int()) })],
    ['a response field', changeItem({ author: z.string() })],
    ['a value of an open enum', changeItem({ tag: openEnum(['a', 'b'], 'a') })],
  ])('allows adding %s', (_description, change) => {
    expect(compareWithOriginal(change)).toEqual([]);
  });

  test('allows adding an endpoint', () => {
    const added = { ...original, path: '/things', ...changeInput({ page: z.int() }) };
    expect(findBreakingChanges(describeContract([original]), describeContract([original, added]))).toEqual(
      [],
    );
  });
});
