import { randomUUID } from 'node:crypto';
import { paidMinutes } from '@guard/core/pay/paidTime';
import type { Tx } from '../platform/db/types';
import {
  evidenceJson,
  overrideJson,
  overrideOf,
  type LineRecord,
  type StoredOverride,
} from './lines';

/** Sets or clears a line's override, and keeps the step in its history. */
export async function setOverride(
  tx: Tx,
  line: LineRecord,
  override: StoredOverride | null,
  step: { at: number; byName: string; reason: string | null },
) {
  const { time } = evidenceJson.read(line.evidence);
  const change = {
    fromMin: paidMinutes(time, overrideOf(line)),
    toMin: paidMinutes(time, override),
  };
  const times = override?.kind === 'times' ? override : null;
  await tx
    .updateTable('timesheetLines')
    .set({ override: override && overrideJson.write(override) })
    .where('id', '=', line.id)
    .execute();
  await tx
    .insertInto('overrideSteps')
    .values({
      ...step,
      ...change,
      id: randomUUID(),
      lineId: line.id,
      memberId: line.memberId,
      kind: override?.kind ?? 'cleared',
      fromAt: times?.from ?? null,
      toAt: times?.to ?? null,
    })
    .execute();
  return change;
}
