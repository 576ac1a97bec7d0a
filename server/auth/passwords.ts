import { hash, verify } from '@node-rs/argon2';
import { randomSecret } from './secrets';

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(password);

let decoyHash: Promise<string> | undefined;

/** Takes as long with no stored hash, so timing does not tell which addresses exist. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
) {
  decoyHash ??= hashPassword(randomSecret());
  return verify(storedHash ?? (await decoyHash), password);
}
