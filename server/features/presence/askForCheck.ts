import { checkAsked } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { recordAudit } from '../../records/audit';
import { nameOf } from '../../records/members';
import {
  loadChecks,
  MAX_CHECKS,
  TOO_MANY_CHECKS,
} from '../../records/presenceChecks';
import { loadFacts } from '../../records/shiftEvidence';
import { nameShift, type ShiftRow } from '../../records/shifts';

/** While a check is under way, whoever asks is given that one. */
export async function askForCheck(
  tx: Tx,
  caller: Caller,
  shift: ShiftRow,
  now: number,
) {
  if (shift.status !== 'active') {
    throw refusal('not_active', 'Only a guard who is on duty can be checked.');
  }
  const loaded = (await loadFacts(tx, [shift]))[0]!;
  const checks = await loadChecks(tx, loaded, now);
  const underWay = checks.find(
    ({ state }) => state === 'asked' || state === 'shown',
  );
  if (underWay) {
    return underWay;
  }
  if (checks.length >= MAX_CHECKS) {
    throw refusal('too_many_checks', TOO_MANY_CHECKS);
  }
  const byName = await nameOf(tx, caller.memberId);
  // A phone whose clock is a little ahead must not seem to have shown it already.
  const { shownAt = [], answeredAt = [] } = loaded.facts.checks ?? {};
  const at = Math.max(now, ...shownAt.map(each => each + 1), ...answeredAt);
  await tx
    .insertInto('checkRequests')
    .values({ shiftKey: shift.key, at, byName })
    .execute();
  await checkAsked(tx, shift);
  await recordAudit(tx, caller, {
    at: now,
    action: 'shift.check_asked',
    subjectId: shift.id,
    subject: nameShift(shift),
  });
  return (await loadChecks(tx, loaded, now)).at(-1)!;
}
