import { isOnTrail } from '@guard/core/judge/facts';
import {
  foldTrail,
  isInOrder,
  pingsOnTrail,
  stepTrail,
} from '@guard/core/judge/trail';
import type { Db } from '../../platform/db/types';
import type { JudgedShift } from '../../records/judgedShifts';
import { positionOf, type Folded } from '../../records/judgingState';
import { loadPing, type StoredPing } from '../../records/pings';
import { loadEvidence } from '../../records/shiftEvidence';

export interface FoldedShift {
  shift: JudgedShift;
  folded: Folded;
}

/** Folds each shift from its stored evidence alone. */
export async function foldAfresh(db: Db, shifts: readonly JudgedShift[]) {
  const results: FoldedShift[] = [];
  for (const loaded of await loadEvidence(db, shifts)) {
    const { shift, facts, clockIn, pings } = loaded;
    const onTrail = pingsOnTrail(facts, pings);
    const last = onTrail.at(-1);
    const usable = onTrail.findLast(ping => ping.verdict !== 'unknown');
    const usablePing = usable && (await loadPing(db, shift.key, usable));
    const lastPing =
      last && last !== usable
        ? await loadPing(db, shift.key, last)
        : usablePing;
    const position = usablePing ?? clockIn;
    results.push({
      shift,
      folded: {
        facts,
        trail: foldTrail(facts, onTrail),
        storedPings: pings.length,
        lastPing: lastPing ?? null,
        position: position ? positionOf(position) : null,
      },
    });
  }
  return results;
}

/** Each shift as it was left, or afresh if what was left cannot be read. */
export const foldsOf = async (db: Db, shifts: readonly JudgedShift[]) => [
  ...shifts.flatMap((shift): FoldedShift[] =>
    shift.state ? [{ shift, folded: shift.state }] : [],
  ),
  ...(await foldAfresh(
    db,
    shifts.filter(shift => !shift.state),
  )),
];

/** One step for each newly stored ping, or null if one is late. */
export function foldOnward(
  folded: Folded,
  pings: readonly StoredPing[],
): Folded | null {
  const { facts } = folded;
  let { trail, lastPing, position } = folded;
  for (const ping of pings.toSorted((a, b) => a.at - b.at)) {
    if (!isInOrder(trail, facts, ping.at)) {
      return null;
    }
    if (isOnTrail(facts, ping.at)) {
      trail = stepTrail(trail, facts, ping);
      lastPing = ping;
      position = ping.verdict === 'unknown' ? position : positionOf(ping);
    }
  }
  const storedPings = folded.storedPings + pings.length;
  return { facts, trail, storedPings, lastPing, position };
}
