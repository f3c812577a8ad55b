import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomValues } from 'expo-crypto';

const toBase64Url = (base64: string): string =>
  base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');

export const createRandomToken = (): string =>
  toBase64Url(btoa(String.fromCharCode(...getRandomValues(new Uint8Array(32)))));

export const hashSha256 = async (text: string): Promise<string> =>
  toBase64Url(
    await digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
  );
