import { z } from 'zod';
import { CLAIM_BASES, CLAIM_KINDS, CLAIM_SOURCES } from '../schemas/claim';
import { type Span, subtractSpans } from '../time/spans';
import { type JudgedTime, spanSchema } from './judgedTime';
import { type Override, paidMinutes, withGrant } from './paidTime';

/** Time said to be worked although it is not verified. */
export const lineClaimSchema = z.object({
  id: z.string(),
  source: z.enum(CLAIM_SOURCES),
  basis: z.enum(CLAIM_BASES),
  kind: z.enum(CLAIM_KINDS),
  /** In order, and at least one. */
  spans: z.array(spanSchema),
  reason: z.string().nullable(),
  byName: z.string().nullable(),
});
export type LineClaim = z.infer<typeof lineClaimSchema>;

/** It covers the time that HR saw, so whatever a claim gains later is undecided. */
export const claimDecisionSchema = z.object({
  claimId: z.string(),
  spans: z.array(spanSchema),
  accepted: z.boolean(),
  /** What it added to the override. */
  granted: z.array(spanSchema),
  at: z.number(),
  byName: z.string(),
  reason: z.string(),
});
export type ClaimDecision = z.infer<typeof claimDecisionSchema>;

export interface ClaimedLine {
  time: JudgedTime;
  claims: readonly LineClaim[];
  /** Claimed time that belongs to another of the guard's shifts. */
  heldElsewhere: readonly Span[];
  override: Override | null;
  decisions: readonly ClaimDecision[];
}

export const spansOf = (all: readonly { spans: Span[] }[]) =>
  all.flatMap(each => each.spans);

export const decisionsOn = (
  claim: LineClaim,
  decisions: readonly ClaimDecision[],
) => decisions.filter(decision => decision.claimId === claim.id);

export const undecidedSpans = (
  claim: LineClaim,
  line: Pick<ClaimedLine, 'decisions' | 'heldElsewhere'>,
) =>
  subtractSpans(claim.spans, [
    ...spansOf(decisionsOn(claim, line.decisions)),
    ...line.heldElsewhere,
  ]);

/** What paying this time would add to the line. */
export const addedMinutes = ({ time, override }: ClaimedLine, spans: Span[]) =>
  spans.length === 0
    ? 0
    : paidMinutes(time, withGrant(time, override, 'claims', spans)) -
      paidMinutes(time, override);

/** What accepting these claims would add to the line, each minute once. */
export const claimedMinutes = (line: ClaimedLine, claims = line.claims) =>
  addedMinutes(
    line,
    claims.flatMap(claim => undecidedSpans(claim, line)),
  );
