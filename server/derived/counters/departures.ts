import { chunksOf } from '../../platform/db/chunks';
import { selectIn } from '../../platform/db/selectIn';
import type { Tx } from '../../platform/db/types';
import { ON_MAP, type JudgedShift } from '../../records/judgedShifts';
import { departuresOf } from '../../records/shifts';
import { incrementCounters } from './changeCounters';

/**
 * An open map hears of a departure as its shift leaves the map. After a change
 * to that shift, or to its reliever's, it is therefore dated as leaving again.
 */
export async function touchDepartures(
  tx: Tx,
  changed: JudgedShift[],
  now: number,
) {
  const { agencyId } = changed[0]!;
  const relieved = await selectIn(
    changed.map(shift => shift.id),
    ids =>
      departuresOf(tx, agencyId, now)
        .clearSelect()
        .select('shifts.key')
        .where('shifts.reliefShiftId', 'in', ids),
  );
  const left = changed.filter(shift => shift.closedAt ?? shift.endedAt);
  for (const keys of chunksOf([...left, ...relieved].map(({ key }) => key))) {
    const versions = await incrementCounters(tx, 'liveVersion', [agencyId]);
    await tx
      .updateTable('judgings')
      .set({ removedVersion: versions.get(agencyId) })
      .where('shiftKey', 'in', keys)
      .where('removedVersion', '<>', ON_MAP)
      .execute();
  }
}
