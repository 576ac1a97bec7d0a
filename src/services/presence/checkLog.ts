import { meetsRequest } from '@guard/core/judge/presence';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import type { DutyShift } from '../duty/dutyShift';
import { drawMoments } from './drawMoments';

const checkLogSchema = z.object({
  shiftId: z.string(),
  /** The end and the number of checks for which the moments were drawn. */
  endAt: z.number(),
  count: z.number(),
  /** Past ones too. They never leave the phone. */
  moments: z.array(z.number()),
  latest: z
    .object({ shownAt: z.number(), answeredAt: z.number().nullable() })
    .nullable(),
});
export type CheckLog = z.infer<typeof checkLogSchema>;
export const checkLogsFormat = phoneFormat(z.array(checkLogSchema));

/** The moments to come are drawn again only if the shift's end or the setting changes. */
export function plannedFor(
  shift: DutyShift,
  count: number,
  now: number,
  log?: CheckLog,
): CheckLog {
  if (log?.endAt === shift.endAt && log.count === count) {
    return log;
  }
  const past = log?.moments.filter(at => at <= now) ?? [];
  return {
    shiftId: shift.id,
    endAt: shift.endAt,
    count,
    moments: [...past, ...drawMoments(shift, count - past.length, now)],
    latest: log?.latest ?? null,
  };
}

/**
 * The time of a new check, if one is called for. Moments that passed while the
 * phone was off make one check once it is back.
 */
export function newCheckAt(
  { moments, latest }: CheckLog,
  { endAt, checkAskedAt }: DutyShift,
  now: number,
) {
  const unmet = moments
    .filter(at => at <= now && now < endAt)
    .concat(checkAskedAt ?? [])
    .filter(at => !latest || !meetsRequest(latest, at));
  return unmet.length > 0 ? Math.round(Math.max(now, ...unmet)) : null;
}
