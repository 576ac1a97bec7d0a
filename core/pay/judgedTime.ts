import { z } from 'zod';
import type { Assessment } from '../judge/assessShift';
import type { ShiftFacts } from '../judge/facts';
import { silenceReasonSchema, type SilenceReason } from '../schemas/phoneNote';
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
  /** Where the story ends for now: `endAt`, once the shift is over. */
  knownUntil: z.number(),
  /** The paid window, which may be empty. Null with no clock-in. */
  window: spanSchema.nullable(),
  lost: z.array(lostSpanSchema),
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
  { startAt, endAt, clockInAt }: ShiftFacts,
  assessment: Assessment,
  flags: readonly StoredFlag[],
  now: number,
): JudgedTime {
  const within = (instant: number) =>
    Math.min(Math.max(instant, startAt), endAt);
  const { status, verifiedMin, deductedMin, unconfirmedMin } = assessment;
  const arrival = clockInAt === null ? null : within(clockInAt);
  const present = status === 'cancelled' ? startAt : within(now);
  return {
    startAt,
    endAt,
    // A phone's clock may run a little ahead of the server's.
    knownUntil: hasLine(status) ? endAt : Math.max(present, arrival ?? startAt),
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
