import { z } from 'zod';
import { idSchema, instantSchema, requiredText } from './fields';
import { orRejected, pingUploadSchema } from './ping';

const NOTES_MAX_PER_UPLOAD = 200;

/** The kinds that this release's phones send. The server keeps any other too. */
const NOTE_KINDS = [
  'no_fix',
  'location_off',
  'permission_off',
  'battery_saver',
  'app_restarted',
  'clock_changed',
  'check_shown',
] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

const noteUploadSchema = z.object(
  {
    id: idSchema,
    shiftId: idSchema,
    at: instantSchema,
    kind: requiredText('Give the kind of note.', 40).toLowerCase(),
    batteryPct: pingUploadSchema.shape.batteryPct,
  },
  'Send an object with an id, a shift, a time and a kind.',
);
export type NoteUpload = z.infer<typeof noteUploadSchema>;

export const noteBatchSchema = z.object({
  notes: z
    .array(z.unknown(), 'Send a list of notes.')
    .max(
      NOTES_MAX_PER_UPLOAD,
      `Send at most ${NOTES_MAX_PER_UPLOAD} notes at a time.`,
    )
    .describe(
      `Each is {id, shiftId, at, kind, batteryPct?}. The kinds include ${NOTE_KINDS.join(', ')}.`,
    )
    .pipe(z.array(orRejected(noteUploadSchema))),
});

const SILENCE_CAUSES = [
  'battery_died',
  'no_gps',
  'location_off',
  'permission_off',
  'battery_saver',
  'app_stopped',
  'clock_changed',
] as const;
export type SilenceCause = (typeof SILENCE_CAUSES)[number];

/** Why a phone was silent. Both are null where that is not known, or is not the question. */
export const silenceReasonSchema = z.object({
  cause: z.enum(SILENCE_CAUSES).nullable().default(null),
  /** The last level known before the cause set in. */
  batteryPct: z.number().nullable().default(null),
});
export type SilenceReason = z.infer<typeof silenceReasonSchema>;

export const NO_REASON: SilenceReason = { cause: null, batteryPct: null };
