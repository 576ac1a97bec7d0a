import type { ShiftTimes } from '@guard/core/roster/repeat';
import {
  OUTCOME_MAX_LISTED,
  type PatternOutcome,
} from '@guard/core/schemas/pattern';
import type { LongDuty } from '@guard/core/schemas/shift';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import { ApiError } from '../../platform/http/errors';
import type { NamedShift } from './createShifts';

/** The rule that `work` breaks, if any. Other failures are thrown on. */
export async function refusalOf(work: () => unknown) {
  try {
    await work();
    return undefined;
  } catch (error) {
    if (error instanceof ApiError && error.status === 422) {
      return error;
    }
    throw error;
  }
}

/** Counts what a pattern did with each shift. */
export function createTally(now: number) {
  const counts = { saved: 0, past: 0, unchanged: 0, skipped: 0 };
  const skips = new Map<string, PatternOutcome['skips'][number]>();
  const longDuties = new Map<string, PatternOutcome['longDuties'][number]>();
  let lastStartAt: number | null = null;

  return {
    saved({ startAt }: ShiftTimes) {
      counts.saved++;
      counts.past += Number(startAt < now);
      lastStartAt = Math.max(startAt, lastStartAt ?? startAt);
    },
    unchanged: () => void counts.unchanged++,
    skipped(shift: NamedShift, { code, message }: ApiError) {
      const { memberId, memberName, postName } = shift;
      const key = `${memberId} ${code}`;
      const startAt = toIso(shift.startAt);
      const first = { memberName, postName, startAt, code, message, count: 0 };
      const skip = skips.get(key) ?? first;
      skips.set(key, { ...skip, count: skip.count + 1 });
      counts.skipped++;
    },
    longDuty({ memberId, memberName }: NamedShift, duty: LongDuty | null) {
      if (duty && !longDuties.has(memberId)) {
        longDuties.set(memberId, { memberName, ...duty });
      }
    },
    outcome: (): PatternOutcome => ({
      ...counts,
      lastStartAt: toIsoOrNull(lastStartAt),
      skips: [...skips.values()].slice(0, OUTCOME_MAX_LISTED),
      longDuties: [...longDuties.values()].slice(0, OUTCOME_MAX_LISTED),
    }),
  };
}
export type Tally = ReturnType<typeof createTally>;
