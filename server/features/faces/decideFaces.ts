import type { FaceDecision } from '@guard/core/schemas/face';
import { toIso } from '@guard/core/time/units';
import { faceDecided, referencesChanged } from '../../derived/changes';
import { toBit, type Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, notAllowed } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { findSelfie } from '../../records/events';
import { findComparison, storeComparison } from '../../records/faceComparisons';
import { selfiesOf } from '../../records/faceQueue';
import {
  addReference,
  dropReferences,
  loadReferences,
} from '../../records/faceReferences';
import { nameOf } from '../../records/members';
import type { Selfie } from '../../records/schema/faceTables';

/** Makes the selfie one of the guard's confirmed references, or none of them. */
async function updateReferences(
  tx: Tx,
  { role }: Caller,
  { agencyId, memberId, eventId }: Selfie,
  isGuard: boolean,
  now: number,
) {
  const photoPath = (await findSelfie(tx, agencyId, eventId))!.selfiePath;
  const references = await loadReferences(tx, memberId);
  const own = references.find(each => each.photoPath === photoPath);

  if (!isGuard && own) {
    await dropReferences(tx, memberId, [own]);
    await referencesChanged(tx, memberId, [own], now);
  } else if (isGuard && !own) {
    const reference = { agencyId, memberId, eventId, photoPath };
    await addReference(tx, { ...reference, provisional: 0 });
    await referencesChanged(tx, memberId, [], now);
  } else if (isGuard && own?.provisional) {
    if (role === 'commander') {
      throw notAllowed();
    }
    await tx
      .updateTable('faceReferences')
      .set({ provisional: 0 })
      .where('key', '=', own.key)
      .execute();
    await referencesChanged(tx, memberId, [], now);
  }
}

/** Resolves the selfie's flag, or opens it again. */
const moveFlag = (
  tx: Tx,
  { shiftKey, at }: Selfie,
  resolved: { resolvedBy: string; resolvedAt: number } | null,
) =>
  tx
    .updateTable('flags')
    .set(
      resolved
        ? { state: 'resolved', ...resolved }
        : {
            state: 'open',
            resolvedAt: null,
            resolvedBy: null,
            acknowledgedAt: null,
            acknowledgedBy: null,
          },
    )
    .where('shiftKey', '=', shiftKey)
    .where('kind', '=', 'face_mismatch')
    .where('openedAt', '=', at)
    .where('withdrawn', '=', 0)
    .where('state', resolved ? '<>' : '=', 'resolved')
    .execute();

/** Returns the ids of the selfies that a colleague had decided the other way. */
export async function decideFaces(
  tx: Tx,
  caller: Caller,
  { eventIds, isGuard, overrule }: FaceDecision,
  now: number,
) {
  const selfies = await selfiesOf(tx, eventIds)
    .where('agencyId', '=', caller.agencyId)
    .execute();
  const decidedByName = await nameOf(tx, caller.memberId);
  const changedIds: string[] = [];

  for (const id of new Set(eventIds)) {
    const selfie = found(
      selfies.find(each => each.eventId === id),
      'selfie',
      'eventIds',
    );
    const before = await findComparison(tx, id);
    if (before?.isGuard === toBit(isGuard)) {
      continue;
    }
    if (before?.decidedByName && !overrule) {
      changedIds.push(id);
      continue;
    }

    const seen = before?.result ?? 'same';
    const result = seen === 'same' && !isGuard ? 'someone_else' : seen;
    await storeComparison(tx, selfie, {
      result,
      isGuard: toBit(isGuard),
      decidedByName,
    });
    if (result === 'same' || result === 'someone_else') {
      await updateReferences(tx, caller, selfie, isGuard, now);
    }
    if (isGuard || before?.isGuard) {
      const resolved = { resolvedBy: caller.memberId, resolvedAt: now };
      await moveFlag(tx, selfie, isGuard ? resolved : null);
    }
    if (result !== 'same') {
      await faceDecided(tx, selfie, isGuard, now);
    }
    await recordAudit(tx, caller, {
      at: now,
      action: isGuard ? 'member.face_confirmed' : 'member.face_rejected',
      subjectId: selfie.memberId,
      subject: await nameOf(tx, selfie.memberId),
      details: detailsOf({ selfieAt: toIso(selfie.at) }),
    });
  }
  return changedIds;
}
