import { closeOf } from '@guard/core/judge/facts';
import { SILENCE_MS } from '@guard/core/judge/limits';
import { clipSpans } from '@guard/core/time/spans';
import { MINUTE } from '@guard/core/time/units';
import { factsOf, type DutyShift } from '../duty/dutyShift';
import type { Gap } from './silenceLog';

/** The paid time that a gap cost its shift, as that now stands. */
export const timeLostTo = (gap: Gap, shifts: DutyShift[]) =>
  shifts.flatMap(shift => {
    const { id, clockInAt, startAt, endAt } = shift;
    if (id !== gap.shiftId || clockInAt === null) {
      return [];
    }
    const onDuty = { from: clockInAt, to: closeOf(factsOf(shift)).at };
    const stale = clipSpans([gap], onDuty).filter(
      ({ from, to }) => to - from > SILENCE_MS,
    );
    return clipSpans(stale, { from: startAt, to: endAt })
      .filter(({ from, to }) => to - from >= MINUTE)
      .map(({ from, to }) => ({ gap, shift, from, to }));
  });

export type LostTime = ReturnType<typeof timeLostTo>[number];
