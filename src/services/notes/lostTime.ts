import { closeOf } from '@guard/core/judge/facts';
import { SILENCE_MS } from '@guard/core/judge/limits';
import { clipSpans } from '@guard/core/time/spans';
import { MINUTE } from '@guard/core/time/units';
import { factsOf, type DutyShift } from '../duty/dutyShift';
import type { SilenceLog } from './silenceLog';

/** The paid time that each gap has cost its shift, as that now stands. Oldest first. */
export const lostTimeIn = (
  { gaps, quiet }: SilenceLog,
  shifts: DutyShift[],
  now: number,
) =>
  gaps.flatMap(gap => {
    const shift = shifts.find(({ id }) => id === gap.shiftId);
    if (!shift?.clockInAt) {
      return [];
    }
    const isLasting = gap.from === quiet?.from;
    const silence = { ...gap, to: isLasting ? Math.max(gap.to, now) : gap.to };
    const onDuty = { from: shift.clockInAt, to: closeOf(factsOf(shift)).at };
    const stale = clipSpans([silence], onDuty).filter(
      ({ from, to }) => to - from > SILENCE_MS,
    );
    return clipSpans(stale, { from: shift.startAt, to: shift.endAt })
      .filter(({ from, to }) => to - from >= MINUTE)
      .map(({ from, to }) => ({ gap, shift, from, to }));
  });

export type LostTime = ReturnType<typeof lostTimeIn>[number];
