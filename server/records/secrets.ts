import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = (bytes = 32) =>
  randomBytes(bytes).toString('base64url');

/** Tokens are long and random, so a fast hash protects them at rest. */
export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');
