import { DAY } from '@guard/core/time/units';
import { z } from 'zod';
import { createFormatters } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { endedAtOf, isOpen, type DutyShift } from './dutyShift';

/** A change to a later shift is seen in the list of shifts, and is no alert. */
const TOLD_WITHIN = 2 * DAY;

export const rosterChangeSchema = z.object({
  shiftId: z.string(),
  kind: z.enum(['cancelled', 'retimed', 'end', 'ended', 'relieved', 'moved']),
  /** The shift as it now stands; after a move, the new one. */
  post: z.string(),
  startAt: z.number(),
  endAt: z.number(),
});
export type RosterChange = z.infer<typeof rosterChangeSchema>;

function kindOfChange(
  before: DutyShift,
  after: DutyShift | undefined,
  now: number,
): RosterChange['kind'] | null {
  if (endedAtOf(before) !== null) {
    return null;
  }
  if (!after) {
    return before.clockInAt === null && before.endAt > now ? 'cancelled' : null;
  }
  if (endedAtOf(after) !== null) {
    const { endedHow } = after;
    return endedHow === 'moved' || endedHow === 'relieved' ? endedHow : 'ended';
  }
  const hasNewEnd = after.endAt !== before.endAt;
  if (after.clockInAt !== null) {
    const matters = isOpen(before, now) || isOpen(after, now);
    return hasNewEnd && matters ? 'end' : null;
  }
  const differs =
    hasNewEnd ||
    after.startAt !== before.startAt ||
    after.post.id !== before.post.id;
  return differs && Math.max(before.endAt, after.endAt) > now
    ? 'retimed'
    : null;
}

/** What a commander has done to the guard's present and imminent shifts. */
export const changesBetween = (
  earlier: DutyShift[],
  shifts: DutyShift[],
  now: number,
) =>
  earlier.flatMap((before): RosterChange[] => {
    const after = shifts.find(({ id }) => id === before.id);
    const kind = kindOfChange(before, after, now);
    const movedTo = shifts.find(
      next => next.afterMove && next.startAt === after?.endedAt,
    );
    const { post, startAt, endAt } = movedTo ?? after ?? before;
    return kind && Math.min(before.startAt, startAt) - now <= TOLD_WITHIN
      ? [{ shiftId: before.id, kind, post: post.name, startAt, endAt }]
      : [];
  });

/** For the notification and for Home alike. */
export function changeWords(
  { kind, post, startAt, endAt }: RosterChange,
  timezone: string,
) {
  const format = createFormatters(timezone);
  const parts = {
    post,
    day: format.day(startAt),
    times: format.timeRange(startAt, endAt),
    time: format.time(endAt),
  };
  return {
    title: i18n.t(`tracking:changed.${kind}Title`, parts),
    body: i18n.t(`tracking:changed.${kind}Body`, parts),
  };
}
