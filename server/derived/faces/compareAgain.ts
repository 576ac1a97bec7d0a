import type { Tx } from '../../platform/db/types';
import { queueSelfies } from '../../records/faceQueue';
import { loadReferences } from '../../records/faceReferences';
import { loadJudgedShiftsByKey } from '../../records/judgedShifts';
import { judgeAfresh } from '../judging/judgeAndSave';

/** About a month of one guard's selfies. */
const MAX_SELFIES = 100;

/**
 * Revisits the selfies that were called someone else, and those that passed on a
 * reference which can no longer be trusted. What staff have decided stands.
 */
export async function compareAgain(
  tx: Tx,
  memberId: string,
  distrustedIds: string[],
  now: number,
) {
  const undecided = (result: 'same' | 'someone_else') =>
    tx
      .selectFrom('faceComparisons')
      .select(['eventId', 'shiftKey'])
      .where('memberId', '=', memberId)
      .where('result', '=', result)
      .where('isGuard', 'is', null)
      .orderBy('at', 'desc')
      .limit(MAX_SELFIES);
  const passed =
    distrustedIds.length > 0
      ? await undecided('same')
          .where('referenceId', 'in', distrustedIds)
          .execute()
      : [];
  const idsOf = (selfies: typeof passed) => selfies.map(each => each.eventId);

  const references = await loadReferences(tx, memberId);
  if (references.some(({ template }) => template?.length !== 0)) {
    const flagged = await undecided('someone_else').execute();
    await queueSelfies(tx, idsOf([...passed, ...flagged]));
  } else if (passed.length > 0) {
    // There is nothing to compare with, but they match a face that is not the guard's.
    await tx
      .updateTable('faceComparisons')
      .set({ result: 'someone_else' })
      .where('eventId', 'in', idsOf(passed))
      .execute();
    const shiftKeys = passed.map(each => each.shiftKey);
    const shifts = await loadJudgedShiftsByKey(tx, shiftKeys);
    await judgeAfresh(tx, shifts, now, 'evidence');
  }
}
