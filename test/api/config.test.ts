import { getConfig } from '@campus/core/features/config/contract';
import { expect } from 'vitest';
import { test } from '../support/api-test';

test('the three flags are off until they are turned on', async ({ campus }) => {
  const flags = async () => (await campus.guest(getConfig, {})).flags;
  expect(await flags()).toEqual({ alumniPersona: false, aidEstimator: false, waitlistAlerts: false });

  await campus.setFlag('aidEstimator', true);
  expect(await flags()).toEqual({ alumniPersona: false, aidEstimator: true, waitlistAlerts: false });
});

test('a public reply is compressed, and not sent again until it changes', async ({ campus }) => {
  const first = await fetch(`${campus.url}/config`, { headers: { 'accept-encoding': 'gzip, br' } });
  expect(first.headers.get('content-encoding')).toBe('br');
  expect(first.headers.get('cache-control')).toContain('public');

  const again = () =>
    campus.http.inject({ url: '/config', headers: { 'if-none-match': first.headers.get('etag')! } });
  expect((await again()).statusCode).toBe(304);
  await campus.setFlag('alumniPersona', true);
  expect((await again()).statusCode).toBe(200);
});

test('the OpenAPI document lists every endpoint with its access rule', async ({ campus }) => {
  const { paths } = (await campus.http.inject('/openapi.json')).json();
  for (const { method, path, access } of campus.endpoints) {
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]['x-access']).toBe(access);
  }
});

test('an unknown address gets a code and a sentence, which no proxy may keep', async ({ campus }) => {
  const reply = await campus.http.inject('/nowhere');
  expect(reply.json()).toEqual({ code: 'not_found', message: "That isn't here. It may have been removed." });
  expect(reply.headers['cache-control']).toBe('private, no-store');
});
