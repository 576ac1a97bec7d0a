import type { ShiftFacts } from './facts';
import type { JudgedPing } from './judgedPing';
import { judgeShift, type Judgement } from './judgeShift';
import {
  minutesOf,
  unconfirmedOf,
  type Minutes,
  type Unconfirmed,
} from './minutes';
import { foldTrail } from './trail';

export type Assessment = Judgement & Minutes & Unconfirmed;

/** Status, flags and minutes from all of a shift's evidence, in any order. */
export function assessShift(
  facts: ShiftFacts,
  pings: readonly JudgedPing[],
  now: number,
): Assessment {
  const judgement = judgeShift(facts, foldTrail(facts, pings), now);
  const minutes = minutesOf(facts, judgement.flags, now, judgement.untracked);
  return { ...judgement, ...minutes, ...unconfirmedOf(facts, pings, minutes) };
}
