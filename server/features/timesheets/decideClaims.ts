import { minutesIn } from '@guard/core/judge/minutes';
import { spansOf, undecidedSpans } from '@guard/core/pay/claims';
import { grantedSpans, withGrant } from '@guard/core/pay/paidTime';
import type { ClaimDecisions } from '@guard/core/schemas/claim';
import {
  intersectSpans,
  type Span,
  subtractSpans,
} from '@guard/core/time/spans';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { wholePage } from '../../platform/http/paging';
import { detailsOf } from '../../records/audit';
import { contentOf } from '../../records/lines';
import { loadTakenTime } from '../../records/nearbyShifts';
import { asSeen, decideOn, type Deciding, type OpenLine } from './decisions';

/** Takes the line's decisions back, with the time that they granted. */
async function reopen(decide: Deciding, line: OpenLine, reason: string) {
  const { override, decisions } = contentOf(line.record);
  if (decisions.length === 0) {
    return;
  }
  let rest = override;
  if (override?.kind === 'claims') {
    const spans = subtractSpans(
      override.spans,
      decisions.flatMap(decision => decision.granted),
    );
    rest =
      spans.length > 0 || override.withheld ? { ...override, spans } : null;
  }
  await decide.change(line, { override: rest, decisions: [] }, reason);
  await decide.audit(line, 'claim.reopened', detailsOf({ reason }));
}

interface Ruling extends Pick<ClaimDecisions, 'reason' | 'source'> {
  accepted: boolean;
  /** Only this part of the claims. */
  within?: Span[];
}

/** Returns whether there was anything to decide. */
export async function acceptOrDecline(
  tx: Tx,
  decide: Deciding,
  line: OpenLine,
  { accepted, reason, source, within }: Ruling,
) {
  const content = contentOf(line.record);
  const { time, override } = content;
  // Asked afresh, since an earlier line of this call may have taken some of it.
  const taken = await loadTakenTime(tx, line.record.shiftId, line.record);
  const made = content.claims
    .filter(claim => claim.source === (source ?? claim.source))
    .map(claim => {
      const open = subtractSpans(undecidedSpans(claim, content), taken);
      const spans = intersectSpans(open, within ?? open);
      const granted = accepted
        ? subtractSpans(spans, grantedSpans(time, override))
        : [];
      return {
        claimId: claim.id,
        spans,
        accepted,
        granted,
        ...decide.signature,
        reason,
      };
    })
    .filter(decision => minutesIn(decision.spans) > 0);
  if (made.length === 0) {
    return false;
  }
  const decisions = [...content.decisions, ...made];
  await decide.change(
    line,
    {
      decisions,
      ...(accepted && {
        override: {
          ...withGrant(time, override, 'claims', spansOf(made)),
          reason,
        },
      }),
    },
    reason,
  );
  await decide.audit(
    line,
    accepted ? 'claim.accepted' : 'claim.declined',
    detailsOf({ reason }),
  );
  return true;
}

/** In a locked period too, where accepting makes a difference to settle. */
export async function decideClaims(
  tx: Tx,
  caller: Caller,
  body: ClaimDecisions,
  now: number,
) {
  const decide = await decideOn(
    tx,
    caller,
    now,
    'id',
    body.lines.map(line => line.id),
  );
  const { unchanged, changedIds } = await asSeen(tx, decide.lines, body.lines);
  const done = [];
  for (const line of unchanged) {
    if (body.accept === null) {
      await reopen(decide, line, body.reason);
    } else if (
      await acceptOrDecline(tx, decide, line, {
        ...body,
        accepted: body.accept,
      })
    ) {
      done.push(line);
    }
  }
  return { ...wholePage(await decide.conclude(done)), changedIds };
}
