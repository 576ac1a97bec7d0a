import { hash, verify } from '@node-rs/argon2';
import { createSemaphore } from '../../platform/scheduling/semaphore';
import { randomSecret } from '../../records/secrets';

/** Node's few threads also sync every commit, so hashes may not fill them. Networks take turns. */
const hashing = createSemaphore(2);

/** Argon2id with the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string, network?: string) =>
  hashing.run(() => hash(password), network);

let decoyHash: Promise<string> | undefined;

/** Takes as long with no stored hash, so timing does not tell which addresses exist. */
export async function passwordMatches(
  storedHash: string | null | undefined,
  password: string,
  network: string,
) {
  decoyHash ??= hashPassword(randomSecret());
  const expected = storedHash ?? (await decoyHash);
  return hashing.run(() => verify(expected, password), network);
}
