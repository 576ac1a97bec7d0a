import type { Statement } from '@guard/core/schemas/statement';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { standingEvents, unansweredAttempts } from '../../../records/events';
import { flagsOf, toFlag } from '../../../records/flags';
import { findShift } from '../../../records/shifts';
import { loadShiftTrail, wasAnotherGuards } from '../../../records/shiftTrail';
import type { Source } from './guardShifts';

/** What stands behind a statement. The guard may be handed it, so it holds nothing of another's. */
export async function loadEvidence(
  { api, caller }: Source,
  { shiftId, line, lateLine }: Statement,
) {
  const db = api.database.read;
  const shift = await findShift(db, caller, shiftId);
  const { key, memberId } = shift;
  const { client } =
    line ??
    lateLine ??
    (await db
      .selectFrom('posts')
      .select('client')
      .where('id', '=', shift.postId)
      .executeTakeFirstOrThrow());
  const flags = await flagsOf(db, caller)
    .where('flags.shiftKey', '=', key)
    .orderBy('flags.openedAt')
    .orderBy('flags.key')
    .execute();
  const events = await standingEvents(db).where('shiftKey', '=', key).execute();
  const attempts = await unansweredAttempts(db)
    .selectAll()
    .where('shiftKey', '=', key)
    .execute();
  const faces = await db
    .selectFrom('faceComparisons')
    .select(['eventId', 'result', 'isGuard', 'decidedByName'])
    .where('shiftKey', '=', key)
    .execute();
  await giveWay();
  const { aor, points } = await loadShiftTrail(db, shift, {});
  const hasStrays = await wasAnotherGuards(db, shift);
  const isOwn = (each: { memberId: string }) => each.memberId === memberId;
  return {
    client,
    cancelReason: shift.cancelReason,
    flags: flags.filter(isOwn).map(toFlag),
    selfies: [...events.map(event => ({ ...event, reason: null })), ...attempts]
      .filter(isOwn)
      .sort((a, b) => a.at - b.at)
      .map(each => ({
        ...each,
        face: faces.find(face => face.eventId === each.id),
      })),
    trail: { aor, points: points.filter(point => point.onTrail || !hasStrays) },
  };
}
export type ShiftEvidence = Awaited<ReturnType<typeof loadEvidence>>;
