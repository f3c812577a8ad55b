import { endpoint } from '../../api/endpoint';
import { document, nothing } from '../../api/schemas';

const wellKnownFile = {
  method: 'GET',
  access: 'public',
  input: nothing,
  output: document,
  produces: 'application/json',
} as const;

export const getAppleLinks = endpoint({
  ...wellKnownFile,
  path: '/.well-known/apple-app-site-association',
  summary: 'Lets iOS open shared links in the app',
});
export const getAndroidLinks = endpoint({
  ...wellKnownFile,
  path: '/.well-known/assetlinks.json',
  summary: 'Lets Android open shared links in the app',
});
