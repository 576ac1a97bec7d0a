import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
} from 'node:crypto';

export const randomSecret = (bytes = 32) =>
  randomBytes(bytes).toString('base64url');

/** Tokens are long and random, so a fast hash protects them at rest. */
export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function encrypt(secret: Buffer, text: string) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secret, iv);
  const encrypted = [cipher.update(text, 'utf8'), cipher.final()];
  return Buffer.concat([iv, ...encrypted, cipher.getAuthTag()]);
}

export function decrypt(secret: Buffer, bytes: Buffer) {
  const decipher = createDecipheriv(
    CIPHER,
    secret,
    bytes.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const text = decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES));
  return Buffer.concat([text, decipher.final()]).toString();
}
