import { SILENCE_MS } from '@guard/core/judge/limits';
import { reasonForSilence } from '@guard/core/judge/silence';
import { silenceReasonSchema } from '@guard/core/schemas/phoneNote';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';

const GAPS_KEPT = 20;

const noteSchema = z.object({
  at: z.number(),
  kind: z.string(),
  batteryPct: z.number().nullable(),
});

const gapSchema = z.object({
  shiftId: z.string(),
  from: z.number(),
  to: z.number(),
  ...silenceReasonSchema.shape,
});
/** A silence that was long enough to be deducted. */
export type Gap = z.infer<typeof gapSchema>;

const logSchema = z.object({
  /** What has happened since the last ping. Null off duty. */
  quiet: z
    .object({
      /** The shifts that were open at that ping. */
      shiftIds: z.array(z.string()),
      from: z.number(),
      batteryPct: z.number().nullable(),
      notes: z.array(noteSchema),
    })
    .nullable(),
  /** Those that the guard has not dismissed, oldest first. */
  gaps: z.array(gapSchema),
});
export type SilenceLog = z.infer<typeof logSchema>;
export const silenceLogFormat = phoneFormat(logSchema);

export const EMPTY_LOG: SilenceLog = { quiet: null, gaps: [] };

/** The gaps, with the present silence as it stands at `to`. */
export function gapsUntil(
  { quiet, gaps }: SilenceLog,
  to: number,
  ranToClose: boolean,
) {
  if (!quiet || to - quiet.from <= SILENCE_MS) {
    return gaps;
  }
  const { shiftIds, from, notes } = quiet;
  const reason = reasonForSilence({ ...quiet, to, ranToClose }, notes);
  return [
    ...gaps.filter(gap => gap.from !== from),
    ...shiftIds.map(shiftId => ({ shiftId, from, to, ...reason })),
  ].slice(-GAPS_KEPT);
}
