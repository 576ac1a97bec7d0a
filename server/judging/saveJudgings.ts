import type { Judgement } from '@guard/core/judge/judgeShift';
import { chunksOf } from '../db/chunks';
import { groupBy } from '../db/groupBy';
import type { Db } from '../db/tables';
import { raiseCounters } from './changeCounters';
import type { JudgedShift } from './judgedShifts';
import { STATE_VERSION, type JudgingState } from './judgingState';

/** A `leftMapNo` later than every real one. */
export const ON_MAP = Number.MAX_SAFE_INTEGER;

export interface Ruling {
  shift: JudgedShift;
  state: JudgingState;
  judgement: Judgement;
}

const wasOnMap = ({ shift }: Ruling) => shift.leftMapNo === ON_MAP;
const isOnMap = ({ judgement }: Ruling) => judgement.liveState !== null;

/** Stores each shift's state and deadline, and tells the live map. */
export async function saveJudgings(tx: Db, rulings: Ruling[]) {
  const liveNos = await raiseCounters(
    tx,
    'liveNo',
    rulings
      .filter(ruling => wasOnMap(ruling) || isOnMap(ruling))
      .map(({ shift }) => shift.agencyId),
  );
  const liveNoOf = ({ shift }: Ruling) =>
    liveNos.get(shift.agencyId) ?? shift.leftMapNo ?? 0;

  for (const chunk of chunksOf(rulings)) {
    await tx
      .insertInto('judgings')
      .values(
        chunk.map(ruling => ({
          shiftKey: ruling.shift.key,
          agencyId: ruling.shift.agencyId,
          version: STATE_VERSION,
          deadline: ruling.judgement.nextDeadline,
          liveNo: liveNoOf(ruling),
          leftMapNo: 0,
          state: JSON.stringify(ruling.state),
        })),
      )
      .onConflict(conflict =>
        conflict.column('shiftKey').doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          deadline: ref('excluded.deadline'),
          liveNo: ref('excluded.liveNo'),
          state: ref('excluded.state'),
        })),
      )
      .execute();

    // Set apart, so that an ordinary ping leaves this column's index alone.
    const moves = groupBy(
      chunk.filter(ruling => wasOnMap(ruling) !== isOnMap(ruling)),
      ruling => (isOnMap(ruling) ? ON_MAP : liveNoOf(ruling)),
    );
    for (const [leftMapNo, moved] of moves) {
      const keys = moved.map(({ shift }) => shift.key);
      await tx
        .updateTable('judgings')
        .set({ leftMapNo })
        .where('shiftKey', 'in', keys)
        .execute();
    }
  }
}

/** Keeps each shift's own row in step with its judgement. */
export async function saveStatuses(tx: Db, rulings: Ruling[]) {
  for (const { shift, state, judgement } of rulings) {
    const { status, close } = judgement;
    const { clockInAt } = state.facts;
    const closedAt = close?.at ?? null;
    const closedBy = close?.by ?? null;
    if (
      status !== shift.status ||
      clockInAt !== shift.clockInAt ||
      closedAt !== shift.closedAt ||
      closedBy !== shift.closedBy
    ) {
      await tx
        .updateTable('shifts')
        .set({ status, clockInAt, closedAt, closedBy })
        .where('key', '=', shift.key)
        .execute();
    }
  }
}
