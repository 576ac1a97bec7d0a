import { z } from 'zod';
import { attendanceEventSchema } from './attendanceEvent';
import { idSchema, instantSchema } from './fields';

const FACE_RESULTS = ['same', 'someone_else', 'no_face', 'too_dark'] as const;
export type FaceResult = (typeof FACE_RESULTS)[number];

/** What the server made of one selfie, and what staff did. */
export const faceComparisonSchema = z.object({
  /** Of the event or the attempt. */
  eventId: idSchema,
  kind: attendanceEventSchema.shape.kind,
  at: instantSchema,
  /** Null while it waits to be compared. */
  result: z.enum(FACE_RESULTS).nullable(),
  /** The reference that it came closest to has not been confirmed. */
  provisional: z.boolean(),
  /** A guard of the same post whom it looks like. Only staff are told. */
  resembles: z.object({ memberId: idSchema, fullName: z.string() }).nullable(),
  decision: z.object({ isGuard: z.boolean(), byName: z.string() }).nullable(),
});
export type FaceComparison = z.infer<typeof faceComparisonSchema>;

export const faceReferenceSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  fullName: z.string(),
  employeeNo: z.string().nullable(),
  /** The event or attempt whose selfie it is. Null for a photo that HR took. */
  eventId: idSchema.nullable(),
  provisional: z.boolean(),
  /** It shows no clear face, so nothing is compared with it. */
  unusable: z.boolean(),
  /** Selfies that came closest to this one, and yet show someone else. */
  mismatches: z.int(),
});
export type FaceReference = z.infer<typeof faceReferenceSchema>;

const FACE_DECISION_MAX_SELFIES = 50;
const SELFIE_COUNT = `Choose 1 to ${FACE_DECISION_MAX_SELFIES} selfies.`;

export const faceDecisionSchema = z.object({
  eventIds: z
    .array(idSchema, SELFIE_COUNT)
    .min(1, SELFIE_COUNT)
    .max(FACE_DECISION_MAX_SELFIES, SELFIE_COUNT),
  isGuard: z.boolean('Say whether this is the guard.'),
  overrule: z
    .boolean('Say whether to overrule an earlier decision.')
    .optional()
    .describe('Without it, a selfie that was decided the other way is left.'),
});
export type FaceDecision = z.output<typeof faceDecisionSchema>;
