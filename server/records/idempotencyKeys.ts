import { createHmac } from 'node:crypto';
import { DAY, SECOND } from '@guard/core/time/units';
import type { Database } from '../platform/db/database';
import type { Tx } from '../platform/db/types';
import { refusal } from '../platform/http/errors';
import { decrypt, encrypt } from './secrets';

const KEY_LIFE = DAY;

interface KeyedRequest {
  memberId: string;
  key: string;
  /** All that says what is asked for. */
  request: unknown;
}

/**
 * Does `work` unless this member's key has its answer already. A refusal rolls
 * back, so it uses no key up. A request may hold a password and an answer an
 * invite link: neither can be read without the key, which is not stored.
 */
export async function answerOnce<Answer>(
  tx: Tx,
  { memberId, key, request }: KeyedRequest,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const derive = (...purpose: unknown[]) =>
    createHmac('sha256', key)
      .update(JSON.stringify([memberId, ...purpose]))
      .digest();
  const keyHash = derive('key').toString('base64url');
  const requestHash = derive('request', request).toString('base64url');
  const secret = derive('answer');

  const first = await tx
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'encryptedAnswer'])
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  if (first?.requestHash === requestHash) {
    return JSON.parse(decrypt(secret, first.encryptedAnswer)) as Answer;
  }
  if (first) {
    throw refusal(
      'key_reused',
      'That Idempotency-Key was used for another request.',
    );
  }
  const answer = await work();
  const encryptedAnswer = encrypt(secret, JSON.stringify(answer ?? null));
  await tx
    .insertInto('idempotencyKeys')
    .values({ keyHash, requestHash, encryptedAnswer })
    .execute();
  return answer;
}

/**
 * Once a day, deletes the keys that were there the day before. The day is
 * counted in uptime, so a clock that jumps ahead cannot bring it on early.
 */
export function createKeyPurge(database: Database) {
  let seen: { uptime: number; newest: number } | undefined;

  return async () => {
    const uptime = process.uptime() * SECOND;
    if (seen && uptime < seen.uptime + KEY_LIFE) {
      return;
    }
    if (seen) {
      // The newest stays, or SQLite would number an emptied table from 1 again.
      const { newest } = seen;
      await database.writeUnhurried(tx =>
        tx.deleteFrom('idempotencyKeys').where('key', '<', newest).execute(),
      );
    }
    const { newest } = await database.read
      .selectFrom('idempotencyKeys')
      .select(eb => eb.fn.max<number | null>('key').as('newest'))
      .executeTakeFirstOrThrow();
    seen = { uptime, newest: newest ?? 0 };
  };
}
