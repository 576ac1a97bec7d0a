import { SECOND } from '@guard/core/time/units';
import type { Selectable } from 'kysely';
import { prepareForList, type List } from '../platform/db/prepared';
import type { Db, Tables, Tx } from '../platform/db/types';
import { unansweredAttempts } from './events';

/** A lease only saves work: should two servers read one selfie, the first to finish saves it. */
const LEASE_MS = 6 * SECOND;

export type QueuedSelfie = Selectable<Tables['faceQueue']>;

/** The selfies of these events or attempts, unless sent for another guard's shift. */
export function selfiesOf(db: Db, eventIds: List<string> | string[]) {
  const ownIn = (sent: ReturnType<typeof unansweredAttempts>) =>
    sent
      .innerJoin('shifts', 'shifts.key', 'attempts.shiftKey')
      .select([
        'attempts.id as eventId',
        'attempts.agencyId',
        'attempts.memberId',
        'attempts.shiftKey',
        'attempts.kind',
        'attempts.at',
      ])
      .where('attempts.id', 'in', eventIds)
      .whereRef('shifts.memberId', '=', 'attempts.memberId');
  const events = db.selectFrom('attendanceEvents as attempts' as 'attempts');
  return db
    .selectFrom(
      ownIn(events)
        .unionAll(ownIn(unansweredAttempts(db)))
        .as('selfies'),
    )
    .selectAll('selfies');
}

/** Queues them, if their agency compares faces. Every clock-in runs this. */
export const queueSelfies = prepareForList(
  'text',
  (tx: Tx, eventIds: List<string>) =>
    tx
      .insertInto('faceQueue')
      .columns(['eventId', 'agencyId', 'memberId', 'shiftKey', 'kind', 'at'])
      .expression(
        selfiesOf(tx, eventIds)
          .innerJoin('agencies', 'agencies.id', 'selfies.agencyId')
          .where('agencies.compareFaces', '=', 1),
      ),
);

/** Those that no server is at work on. Each guard's wait for one another, so the first is first. */
export const freeSelfies = (db: Db, now: number, limit: number) =>
  db
    .selectFrom('faceQueue')
    .select('faceQueue.key')
    .where(eb => eb.not(eb.between('leasedAt', now - LEASE_MS, now + LEASE_MS)))
    .where(
      eb =>
        eb
          .selectFrom('faceQueue as first')
          .select('first.key')
          .whereRef('first.memberId', '=', 'faceQueue.memberId')
          .orderBy('first.key')
          .limit(1),
      '=',
      eb => eb.ref('faceQueue.key'),
    )
    .orderBy('faceQueue.key')
    .limit(limit);

export const leaseSelfie = (tx: Tx, agencyId: string, now: number) =>
  tx
    .updateTable('faceQueue')
    .set(eb => ({ leasedAt: now, leases: eb('leases', '+', 1) }))
    .where('key', '=', freeSelfies(tx, now, 1).where('agencyId', '=', agencyId))
    .returningAll()
    .executeTakeFirst();

/** False if it has gone: another server saved it, or comparing was switched off. */
export const dequeueSelfie = async (tx: Tx, { key, eventId }: QueuedSelfie) =>
  (await tx
    .deleteFrom('faceQueue')
    .where('key', '=', key)
    // SQLite gives a key out again once its row is gone.
    .where('eventId', '=', eventId)
    .returning('key')
    .executeTakeFirst()) !== undefined;
