import { z } from 'zod';
import { HOUR } from '../time/units';
import { idSchema, instantSchema } from './fields';
import { bulkOf, reasonSchema, seenLinesSchema } from './override';

export const CLAIM_KINDS = ['on_post', 'on_orders'] as const;
export type ClaimKind = (typeof CLAIM_KINDS)[number];

export const CLAIM_SOURCES = ['phone', 'commander', 'guard'] as const;
export type ClaimSource = (typeof CLAIM_SOURCES)[number];

export const CLAIM_BASES = [
  /** A commander's or the guard's own word. */
  'stated',
  /** The way to the new post after a move. */
  'move',
  /** Time added to a shift after the phone had stopped. */
  'extension',
  'selfie_and_pings',
  'pings_alone',
] as const;

export const CLAIM_REACH_MS = 12 * HOUR;

const claimFields = z.object({
  kind: z.enum(
    CLAIM_KINDS,
    'Say whether the guard was on post or away on orders.',
  ),
  reason: reasonSchema,
});

export const newClaimSchema = claimFields.extend({
  from: instantSchema,
  to: instantSchema,
});

export const wholeShiftClaimsSchema = claimFields.extend({
  shiftIds: bulkOf(idSchema),
});

export const claimSchema = z.object({
  /** Unique within its shift. A stated claim can be withdrawn by it. */
  id: z.string(),
  shiftId: idSchema,
  source: z.enum(CLAIM_SOURCES),
  basis: z.enum(CLAIM_BASES),
  kind: z.enum(CLAIM_KINDS),
  from: instantSchema,
  to: instantSchema,
  /** Less than `from` to `to` where the phone's record has gaps. */
  minutes: z.int(),
  /** What accepting it would still add to the pay. */
  claimedMin: z.int(),
  reason: z.string().nullable(),
  byName: z.string().nullable(),
  /** A commander's claims cover all of it. */
  backed: z.boolean(),
  state: z.enum(['undecided', 'accepted', 'declined']),
  decidedAt: instantSchema.nullable(),
  decidedByName: z.string().nullable(),
  decisionReason: z.string().nullable(),
});
export type Claim = z.infer<typeof claimSchema>;

export const claimDecisionsSchema = z.object({
  lines: seenLinesSchema,
  /** Null takes the lines' earlier decisions back. */
  accept: z.boolean('Say whether the claims are accepted.').nullable(),
  reason: reasonSchema,
  /** Only the claims from this source. */
  source: z
    .enum(CLAIM_SOURCES, 'The source is phone, commander or guard.')
    .optional(),
});
export type ClaimDecisions = z.output<typeof claimDecisionsSchema>;
