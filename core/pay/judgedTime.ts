import { z } from 'zod';
import type { Assessment } from '../judge/assessShift';
import { excusedUntil } from '../judge/excuses';
import type { ShiftFacts } from '../judge/facts';
import { silenceReasonSchema, type SilenceReason } from '../schemas/phoneNote';
import { clipSpans, subtractSpans } from '../time/spans';
import { hasLine } from './hasLine';

export const spanSchema = z.object({ from: z.number(), to: z.number() });

const lostSpanSchema = spanSchema.extend({
  kind: z.enum(['breach', 'stale']),
  flagId: z.string().nullable(),
  ...silenceReasonSchema.shape,
});
export type LostSpan = z.infer<typeof lostSpanSchema>;

/** What the evidence proves about a shift's scheduled time. */
export const judgedTimeSchema = z.object({
  startAt: z.number(),
  endAt: z.number(),
  /** Set where a move or a cancellation took the rest off the schedule. */
  scheduledUntil: z.number().optional(),
  /** Where the story ends for now: with the schedule, once the shift is over. */
  knownUntil: z.number(),
  /** The paid window, which may be empty. Null with no clock-in. */
  window: spanSchema.nullable(),
  lost: z.array(lostSpanSchema),
  /** Neither verified nor the guard's fault: an order or the roster is the cause. */
  excused: z.array(spanSchema).default([]),
  /** Time that an override of another of the guard's shifts pays already. */
  paidElsewhere: z.array(spanSchema).default([]),
  /** Part of the verified time. */
  unconfirmed: z.array(spanSchema),
  verifiedMin: z.number(),
  deductedMin: z.number(),
  unconfirmedMin: z.number(),
});
export type JudgedTime = z.infer<typeof judgedTimeSchema>;

interface StoredFlag extends Partial<SilenceReason> {
  id: string;
  kind: string;
  openedAt: number;
}

export function judgedTimeOf(
  facts: ShiftFacts,
  assessment: Assessment,
  flags: readonly StoredFlag[],
  now: number,
  wasMoved = false,
): JudgedTime {
  const { startAt, endAt, clockInAt, endedAt } = facts;
  const within = (instant: number) =>
    Math.min(Math.max(instant, startAt), endAt);
  const { status, verifiedMin, deductedMin, unconfirmedMin } = assessment;
  const arrival = clockInAt === null ? null : within(clockInAt);
  const cutAt = facts.cancelled ? startAt : wasMoved ? endedAt : null;
  const scheduledUntil = within(cutAt ?? endAt);
  // A phone's clock may run a little ahead of the server's.
  const present = Math.max(within(now), arrival ?? startAt);
  const knownUntil = Math.min(
    hasLine(status) ? endAt : present,
    scheduledUntil,
  );
  const onTheWay = {
    from: startAt,
    to: Math.min(excusedUntil(facts), arrival ?? endedAt ?? endAt),
  };
  return {
    startAt,
    endAt,
    ...(scheduledUntil < endAt && { scheduledUntil }),
    knownUntil,
    excused: clipSpans(
      subtractSpans([onTheWay, ...assessment.untracked], assessment.lost),
      { from: startAt, to: knownUntil },
    ),
    paidElsewhere: [],
    window:
      assessment.window ??
      (arrival === null ? null : { from: arrival, to: arrival }),
    lost: assessment.lost.map(({ from, to, kind, openedAt }) => {
      const flag = flags.find(f => f.kind === kind && f.openedAt === openedAt);
      return {
        from,
        to,
        kind: kind === 'aor_breach' ? 'breach' : 'stale',
        flagId: flag?.id ?? null,
        cause: flag?.cause ?? null,
        batteryPct: flag?.batteryPct ?? null,
      };
    }),
    unconfirmed: assessment.unconfirmed,
    verifiedMin,
    deductedMin,
    unconfirmedMin,
  };
}
