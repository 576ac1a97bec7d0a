import { DAY } from '@guard/core/time/units';
import type { Tx } from '../../platform/db/types';

/** Tells every server that what it cached of this agency's set-up is out of date. */
export const touchSetup = (tx: Tx, agencyId: string) =>
  tx
    .updateTable('agencies')
    .set(eb => ({ setupVersion: eb('setupVersion', '+', 1) }))
    .where('id', '=', agencyId)
    .execute();

const incrementRosterVersion = (tx: Tx) =>
  tx
    .updateTable('members')
    .set(eb => ({ rosterVersion: eb('rosterVersion', '+', 1) }));

/** Makes these guards' phones fetch their shifts again after their next upload. */
export const touchRosters = (tx: Tx, memberIds: string[]) =>
  incrementRosterVersion(tx).where('id', 'in', memberIds).execute();

export const touchAgencyRosters = (tx: Tx, agencyId: string) =>
  tx
    .updateTable('agencies')
    .set(eb => ({ settingsVersion: eb('settingsVersion', '+', 1) }))
    .where('id', '=', agencyId)
    .execute();

/** A shift that started longer ago than this has closed. */
const OPEN_SHIFT_MAX_AGE = 2 * DAY;

export const touchPostRosters = (tx: Tx, postId: string, now: number) =>
  incrementRosterVersion(tx)
    .where('id', 'in', eb =>
      eb
        .selectFrom('shifts')
        .select('memberId')
        .where('postId', '=', postId)
        .where('startAt', '>', now - OPEN_SHIFT_MAX_AGE),
    )
    .execute();
