import { chunksOf } from '../../platform/db/chunks';
import { groupBy } from '../../platform/db/groupBy';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { type ApiError, refusal } from '../../platform/http/errors';
import { giveWay } from '../../platform/scheduling/giveWay';
import { assertOpen, loadBook } from '../../records/periods';
import type { Api } from '../api';
import {
  findLongDuty,
  loadClashCheck,
  loadNeighbours,
  type Neighbour,
} from './clashes';
import { insertShifts, type NamedShift } from './createShifts';
import { assertLength, nameOfActiveGuard, nameOfOpenPost } from './shiftChecks';
import { createTally, refusalOf, type Tally } from './tally';

export interface WantedShift extends NamedShift {
  /** The key of the shift that it is a copy of. */
  sourceKey?: number;
}

/** A guard's month. A ping waits for one such job at most. */
const SHIFTS_PER_JOB = 32;

const asNeighbour = (shift: NamedShift): Neighbour => ({
  ...shift,
  status: 'scheduled',
  endedAt: null,
});

/** Those of one guard's shifts that can be made, given the `earlier` ones of this pattern. */
async function screen(
  db: Db,
  agencyId: string,
  { wanted, earlier }: { wanted: WantedShift[]; earlier: WantedShift[] },
  tally: Tally,
) {
  const { memberId } = wanted[0]!;
  const proposal = { agencyId, memberId, times: wanted };
  const book = await loadBook(db, agencyId);
  const stored = await loadNeighbours(db, proposal);
  const assertFree = await loadClashCheck(db, proposal);
  const inactiveAt = new Map<string, ApiError | undefined>();
  for (const postId of new Set(wanted.map(shift => shift.postId))) {
    const inactive = await refusalOf(async () => {
      await nameOfActiveGuard(db, agencyId, memberId);
      await nameOfOpenPost(db, agencyId, postId);
    });
    inactiveAt.set(postId, inactive);
  }

  const neighbours = [...stored, ...earlier.map(asNeighbour)];
  const accepted: WantedShift[] = [];
  for (const shift of wanted) {
    const twins = stored.filter(
      ({ postId, startAt, endAt }) =>
        startAt === shift.startAt &&
        endAt === shift.endAt &&
        postId === shift.postId,
    );
    if (twins.some(twin => twin.status !== 'cancelled')) {
      tally.unchanged();
      continue;
    }
    const refused =
      inactiveAt.get(shift.postId) ??
      (await refusalOf(() => {
        // Copying again must not undo a leave or a swap.
        if (twins.some(twin => twin.key > (shift.sourceKey ?? Infinity))) {
          throw refusal('shift_cancelled', 'This shift was cancelled.');
        }
        assertLength(shift);
        assertOpen(book.at(shift.startAt));
        assertFree(shift, neighbours);
      }));
    if (refused) {
      tally.skipped(shift, refused);
    } else {
      tally.saved(shift);
      accepted.push(shift);
      neighbours.push(asNeighbour(shift));
    }
  }
  tally.longDuty(wanted[0]!, findLongDuty(accepted, neighbours));
  return accepted;
}

/** Makes the shifts that are missing and break no rule, in short jobs. */
export async function placeShifts(
  { database, clock }: Api,
  caller: Caller,
  byGuard: Iterable<WantedShift[]>,
  dryRun = false,
) {
  const tally = createTally(clock.now());
  for (const shifts of byGuard) {
    const inOrder = shifts.toSorted((a, b) => a.startAt - b.startAt);
    let earlier: WantedShift[] = [];
    for (const wanted of chunksOf(inOrder, SHIFTS_PER_JOB)) {
      const batch = { wanted, earlier };
      const placed: WantedShift[] = dryRun
        ? await screen(database.read, caller.agencyId, batch, tally)
        : await database.writeUnhurried(async tx => {
            const accepted = await screen(tx, caller.agencyId, batch, tally);
            for (const [, atPost] of groupBy(accepted, each => each.postId)) {
              await insertShifts(tx, caller, atPost, clock.now());
            }
            return accepted;
          }, caller.agencyId);
      earlier = [...earlier, ...placed].slice(-SHIFTS_PER_JOB);
      await giveWay();
    }
  }
  return tally.outcome();
}
