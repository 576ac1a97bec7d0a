import { minutesIn } from '@guard/core/judge/minutes';
import { heldSpans } from '@guard/core/roster/heldTime';
import type { ClaimKind } from '@guard/core/schemas/claim';
import { intersectSpans } from '@guard/core/time/spans';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { loadStatedClaims } from '../../records/claims';
import { type FlagRow, timeOfFlag } from '../../records/flags';
import { findShift } from '../../records/shifts';
import {
  isDecided,
  markWithdrawn,
  recordClaim,
} from '../../records/statedClaims';

async function claimOf(tx: Tx, { key, shiftKey }: FlagRow) {
  const claims = await loadStatedClaims(tx, [shiftKey]);
  return claims.get(shiftKey)?.find(claim => claim.flagKey === key);
}

/** Claims the flag's part of its shift. While it lasts, that is all the rest. */
export async function claimFlagTime(
  tx: Tx,
  caller: Caller,
  flag: FlagRow,
  { kind, reason }: { kind: ClaimKind; reason: string | null },
  now: number,
) {
  if (!reason) {
    throw refusal('invalid', 'Give a reason.', 'note');
  }
  const shift = await findShift(tx, caller, flag.shiftId);
  const spans = intersectSpans(heldSpans(shift), [timeOfFlag(flag, shift)]);
  if (minutesIn(spans) > 0 && !(await claimOf(tx, flag))) {
    const claim = { ...spans[0]!, kind, reason, flagKey: flag.key };
    await recordClaim(tx, caller, shift, claim, now);
  }
}

/** A claim that HR has decided stays. */
export async function withdrawFlagClaim(
  tx: Tx,
  caller: Caller,
  flag: FlagRow,
  now: number,
) {
  const claim = await claimOf(tx, flag);
  if (claim && !(await isDecided(tx, flag.shiftId, claim.id))) {
    const shift = await findShift(tx, caller, flag.shiftId);
    await markWithdrawn(tx, caller, shift, claim, now);
  }
}
