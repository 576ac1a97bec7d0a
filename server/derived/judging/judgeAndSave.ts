import { isDeepStrictEqual } from 'node:util';
import { hasLine } from '@guard/core/pay/hasLine';
import { groupBy } from '../../platform/db/groupBy';
import type { Tx } from '../../platform/db/types';
import { MAX_CLOCK_SKEW_MS } from '../../platform/scheduling/clock';
import type { JudgedShift } from '../../records/judgedShifts';
import { updateLines } from '../lines/updateLines';
import { judgeAwaitingBacklog } from './backlog';
import { foldAfresh, type FoldedShift } from './fold';
import { type Cause, saveFlags } from './saveFlags';
import { type Ruling, saveJudgings, saveStatuses } from './saveJudgings';

function rule({ shift, folded }: FoldedShift, now: number): Ruling {
  // A server whose clock lags another's must not withdraw what that one raised.
  const earlier = shift.state?.judgedAt ?? now;
  const judgedAt =
    earlier - now <= MAX_CLOCK_SKEW_MS ? Math.max(earlier, now) : now;
  return {
    shift,
    state: { ...folded, judgedAt },
    judgement: judgeAwaitingBacklog(shift, folded, judgedAt),
  };
}

const hasSameFlags = ({ shift, judgement }: Ruling) =>
  shift.state !== null &&
  isDeepStrictEqual(
    judgeAwaitingBacklog(shift, shift.state, shift.state.judgedAt).flags,
    judgement.flags,
  );

/**
 * Judges shifts at `now` and stores all that follows: state, status, flags and
 * lines. Pings that raise nothing cost two statements, however many they are.
 */
export async function judgeAndSave(
  tx: Tx,
  shifts: FoldedShift[],
  now: number,
  cause: Cause,
) {
  const rulings = shifts.map(shift => rule(shift, now));
  await saveJudgings(tx, rulings);
  await saveStatuses(tx, rulings);
  await saveFlags(
    tx,
    rulings.filter(ruling => cause === 'roster' || !hasSameFlags(ruling)),
    cause,
  );

  // A cancelled shift may lose its line, or gain one for a claim.
  const withLines = rulings.filter(
    ({ shift, judgement }) =>
      hasLine(shift.status) ||
      hasLine(judgement.status) ||
      shift.status === 'cancelled',
  );
  for (const [agencyId, group] of groupBy(withLines, r => r.shift.agencyId)) {
    const ids = group.map(({ shift }) => shift.id);
    await updateLines(tx, agencyId, ids, now, cause === 'upgrade');
  }
}

/** The same, after a change to anything but their pings. */
export const judgeAfresh = async (
  tx: Tx,
  shifts: JudgedShift[],
  now: number,
  cause: Cause,
) => judgeAndSave(tx, await foldAfresh(tx, shifts), now, cause);
