import {
  autoCloseAt,
  clockInOpensAt,
  closeOf,
  shiftFacts,
  type ShiftFacts,
} from '@guard/core/judge/facts';
import { savedAorSchema } from '@guard/core/schemas/aor';
import { isClockEvent } from '@guard/core/schemas/attendanceEvent';
import type { MyShift } from '@guard/core/schemas/duty';
import { CLOSE_CAUSES } from '@guard/core/schemas/shift';
import { tolerant } from '@guard/core/schemas/tolerant';
import { z } from 'zod';
import type { UnsentEvent } from '../outbox/formats';

export const dutyShiftSchema = z.object({
  id: z.string(),
  startAt: z.number(),
  endAt: z.number(),
  graceSec: z.number(),
  clockInAt: z.number().nullable(),
  closedAt: z.number().nullable(),
  closedBy: tolerant(z.enum(CLOSE_CAUSES)).nullable(),
  /** When and how a commander took the guard off it, with or without a clock-in. */
  endedAt: z.number().nullish(),
  endedHow: z.string().nullish(),
  afterMove: z.boolean().optional(),
  checkAskedAt: z.number().nullish(),
  post: z.object({
    id: z.string(),
    name: z.string(),
    client: z.string(),
    aor: savedAorSchema,
  }),
});

export interface DutyShift extends z.infer<typeof dutyShiftSchema> {
  /** The clock-in to the guard's next shift opens by the time that this one ends. */
  isFollowed?: boolean;
  nextClockInAt?: number;
}

const parseOrNull = (iso: string | null) => (iso ? Date.parse(iso) : null);

/** Earliest first. */
export function shiftsIn(reply: MyShift): DutyShift[] {
  const { shift: present, recent, upcoming, posts, agency } = reply;
  return [...recent, ...(present ? [present] : []), ...upcoming]
    .flatMap(shift => {
      const post = posts.find(({ id }) => id === shift.postId);
      if (!post || shift.status === 'cancelled') {
        return [];
      }
      const { id, name, client } = post;
      return {
        id: shift.id,
        startAt: Date.parse(shift.startAt),
        endAt: Date.parse(shift.endAt),
        graceSec: shift.breachGraceSec ?? agency.breachGraceSec,
        clockInAt: parseOrNull(shift.clockInAt),
        closedAt: parseOrNull(shift.closedAt),
        closedBy: shift.closedBy,
        endedAt: parseOrNull(shift.endedAt),
        endedHow: shift.endedHow,
        afterMove: shift.afterMove,
        checkAskedAt: parseOrNull(shift.checkAskedAt),
        post: { id, name, client, aor: savedAorSchema.parse(post) },
      };
    })
    .sort((a, b) => a.startAt - b.startAt);
}

const CLOSED_WITHOUT_ORDER = [null, 'clock_out', 'auto', 'handover'];

/** When a commander ended it, or it closed for a cause that this release does not know. */
export const endedAtOf = ({ endedAt, closedAt, closedBy }: DutyShift) =>
  endedAt ?? (CLOSED_WITHOUT_ORDER.includes(closedBy) ? null : closedAt);

export const factsOf = (shift: DutyShift): ShiftFacts =>
  shiftFacts({
    startAt: shift.startAt,
    endAt: shift.endAt,
    graceSec: shift.graceSec,
    clockInAt: shift.clockInAt,
    clockOutAt: shift.closedBy === 'clock_out' ? shift.closedAt : null,
    endedAt: endedAtOf(shift),
    nextClockInAt: shift.nextClockInAt,
    afterMove: shift.afterMove,
  });

/** Clocked in and not closed, by the server or by the passing of time. */
export const isOpen = (shift: DutyShift, now: number) =>
  shift.clockInAt !== null &&
  shift.closedAt === null &&
  now < closeOf(factsOf(shift)).at;

/** The shift as the server will have it once it takes the event. */
export function withEvent(
  shift: DutyShift,
  event: Omit<UnsentEvent, 'place'>,
): DutyShift {
  if (event.shiftId !== shift.id || event.mocked || !isClockEvent(event)) {
    return shift;
  }
  if (event.kind === 'clock_in') {
    return { ...shift, clockInAt: shift.clockInAt ?? event.at };
  }
  const stands =
    shift.clockInAt !== null &&
    shift.closedBy !== 'clock_out' &&
    event.at <= (shift.closedAt ?? Infinity);
  return stands
    ? { ...shift, closedAt: event.at, closedBy: 'clock_out' }
    : shift;
}

/** Tells each shift of the one after it, whose clock-in will close it. */
export const withHandovers = (shifts: DutyShift[]) =>
  shifts.map((shift): DutyShift => {
    const later = shifts.filter(next => next.startAt >= shift.endAt);
    return {
      ...shift,
      isFollowed: later.some(
        next => !next.endedAt && clockInOpensAt(next) <= shift.endAt,
      ),
      nextClockInAt: later
        .flatMap(next => next.clockInAt ?? [])
        .find(at => at <= autoCloseAt(shift)),
    };
  });

/** It is over, and the guard is due at their next shift rather than at its post. */
export const awaitsHandover = (shift: DutyShift, now: number) =>
  !!shift.isFollowed && now >= shift.endAt;
