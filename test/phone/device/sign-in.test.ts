import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { createRandomToken, hashSha256 } from '../../../app/src/device/native/crypto';
import { createSignInBrowser } from '../../../app/src/device/native/sign-in-browser';

jest.mock('expo-crypto', () => jest.requireActual('../support/expo-crypto'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SIGN_IN_URL = 'https://app.example.edu/auth/signin';
const RETURN_URL = 'edu.example.campus://signed-in';
const browser = createSignInBrowser(RETURN_URL);

afterEach(() => jest.useRealTimers());

test('returns the return link of an ephemeral auth session', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `${RETURN_URL}?code=1` });
  expect(await browser.open(SIGN_IN_URL)).toBe(`${RETURN_URL}?code=1`);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(SIGN_IN_URL, RETURN_URL, {
    preferEphemeralSession: true,
  });
});

test.each(['cancel', 'dismiss', 'locked'])('treats the result %s as cancelled', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await browser.open(SIGN_IN_URL)).toBeNull();
});

test.each([
  [`${RETURN_URL}?code=1`, `${RETURN_URL}?code=1`],
  ['https://app.example.edu/app/news/1', null],
  [null, null],
])('a cold start from %s has the return link %s', async (initialUrl, expected) => {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  expect(await browser.takeLaunchReturn()).toBe(expected);
});

test('a headless launch, in which Android never reports an initial URL, has no return link', async () => {
  jest.useFakeTimers();
  Linking.getInitialURL.mockReturnValue(new Promise(() => {}));
  const returnLink = browser.takeLaunchReturn();
  await jest.runAllTimersAsync();
  expect(await returnLink).toBeNull();
});

test('derives the PKCE challenge of RFC 7636, appendix B', async () => {
  expect(await hashSha256('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test('a random token is 43 URL-safe characters', () => {
  expect(createRandomToken()).toMatch(/^[\w-]{43}$/);
});
