import type { Tx } from '../../platform/db/types';
import type { FaceReading } from '../../platform/faces/reading';
import { findComparison, storeComparison } from '../../records/faceComparisons';
import {
  dequeueSelfie,
  queueSelfies,
  type QueuedSelfie,
} from '../../records/faceQueue';
import {
  addReference,
  loadReferences,
  packTemplate,
  type ReferenceRow,
} from '../../records/faceReferences';
import { loadJudgedShiftsByKey } from '../../records/judgedShifts';
import { judgeAfresh } from '../judging/judgeAndSave';
import { clearTemplateOf, closestTo, faceResult } from './faceResult';
import { findLookAlike } from './lookAlike';

export interface Readings {
  photoPath: string;
  selfie: FaceReading;
  /** Of the references that had no template yet, by their ids. */
  references: Map<string, FaceReading>;
}

async function outcomeOf(
  tx: Tx,
  queued: QueuedSelfie,
  { selfie, photoPath }: Readings,
  references: ReferenceRow[],
) {
  const closest = closestTo(selfie, references);
  if (!closest && clearTemplateOf(selfie)) {
    const referenceId = await addReference(tx, {
      agencyId: queued.agencyId,
      memberId: queued.memberId,
      eventId: queued.eventId,
      photoPath,
      provisional: 1,
      template: packTemplate(selfie.template),
    });
    return { result: 'same', referenceId, resemblesId: null } as const;
  }
  const result = faceResult(selfie, closest?.similarity);
  return {
    result,
    referenceId: closest?.id ?? null,
    resemblesId:
      result === 'someone_else'
        ? await findLookAlike(tx, queued, selfie)
        : null,
  };
}

/**
 * Compares under the write lock, so with the references as they now are, and
 * once however many servers have read the selfie. A lost photo has no readings.
 */
export async function saveComparison(
  tx: Tx,
  queued: QueuedSelfie,
  readings: Readings | undefined,
  now: number,
) {
  if (!(await dequeueSelfie(tx, queued)) || !readings) {
    return;
  }
  for (const [id, reading] of readings.references) {
    await tx
      .updateTable('faceReferences')
      .set({ template: packTemplate(clearTemplateOf(reading)) })
      .where('id', '=', id)
      .execute();
  }
  const before = await findComparison(tx, queued.eventId);
  if (before?.decidedByName) {
    return;
  }
  const references = await loadReferences(tx, queued.memberId);
  if (references.some(({ template }) => template === null)) {
    // One was added while the selfie was being read.
    await queueSelfies(tx, [queued.eventId]);
    return;
  }

  const outcome = await outcomeOf(tx, queued, readings, references);
  await storeComparison(tx, queued, outcome);
  const flaggedShiftKeys = [before, { ...queued, ...outcome }].flatMap(each =>
    each && each.result !== 'same' ? each.shiftKey : [],
  );
  if (flaggedShiftKeys.length > 0) {
    const shifts = await loadJudgedShiftsByKey(tx, flaggedShiftKeys);
    await judgeAfresh(tx, shifts, now, 'evidence');
  }
}
