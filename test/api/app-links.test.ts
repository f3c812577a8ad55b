import { readCampus } from '@campus/server/campus-directory';
import { expect } from 'vitest';
import { sampleCampusDirectory } from '../../dev/sample-server';
import { campusWith, test } from '../support/api-test';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function fetchWellKnownFile(name: string) {
  const phoneApp = {
    id: 'edu.example.campus',
    appleTeamId: 'A1B2C3D4E5',
    androidFingerprints: [FINGERPRINT],
  };
  const { url } = await campusWith({
    services: { campus: { ...(await readCampus(sampleCampusDirectory, Date.now())), phoneApp } },
  });
  const response = await fetch(`${url}/.well-known/${name}`, { redirect: 'error' });
  expect(response.headers.get('content-type')).toContain('application/json');
  return response.json();
}

test('serves the association file for iOS universal links', async () => {
  expect(await fetchWellKnownFile('apple-app-site-association')).toEqual({
    applinks: { details: [{ appIDs: ['A1B2C3D4E5.edu.example.campus'], components: [{ '/': '/app/?*' }] }] },
  });
});

test('serves the asset links for Android app links', async () => {
  expect(await fetchWellKnownFile('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'edu.example.campus',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
