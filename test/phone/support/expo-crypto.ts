import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync } from 'node:crypto';

// The part of expo-crypto that the app calls, on Node's crypto. Sealed data is the IV, the ciphertext and the tag.
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const createKey = (bytes: Buffer) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
const createSealedData = (bytes: Buffer) => ({
  bytes,
  combined: async (encoding) => bytes.toString(encoding),
});

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };
export const CryptoEncoding = { BASE64: 'base64' };
export const getRandomValues = randomFillSync;
export const digestStringAsync = async (algorithm, text, { encoding }) =>
  createHash(algorithm).update(text).digest(encoding);

export const AESEncryptionKey = {
  generate: async () => createKey(randomBytes(32)),
  import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
};
export const AESSealedData = {
  fromCombined: (bytes: Uint8Array) => createSealedData(Buffer.from(bytes.buffer)),
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  return createSealedData(Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()]);
}
