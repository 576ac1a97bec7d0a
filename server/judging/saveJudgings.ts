import type { Judgement } from '@guard/core/judge/judgeShift';
import { chunksOf } from '../db/chunks';
import type { JudgingsTable } from '../db/evidenceTables';
import { groupBy } from '../db/groupBy';
import { prepareInsert } from '../db/prepared';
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

const upsertSetting = (update: (keyof JudgingsTable)[]) =>
  prepareInsert(
    'judgings',
    {
      shiftKey: 'integer',
      agencyId: 'text',
      version: 'integer',
      deadline: 'bigint',
      liveNo: 'bigint',
      leftMapNo: 'bigint',
      state: 'text',
    },
    { key: ['shiftKey'], update },
  );

const saveStates = upsertSetting(['version', 'liveNo', 'state']);
const saveStatesAndDeadlines = upsertSetting([
  'version',
  'liveNo',
  'state',
  'deadline',
]);

/**
 * Each ping puts the deadline off. One that comes too soon only has the shift
 * judged again, so its index is left alone until half of the wait is gone.
 */
function keepsDeadline({ shift, state, judgement }: Ruling) {
  const { deadline } = shift;
  const { nextDeadline } = judgement;
  return (
    deadline !== null &&
    nextDeadline !== null &&
    deadline <= nextDeadline &&
    deadline > (state.judgedAt + nextDeadline) / 2
  );
}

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

  const toRow = (ruling: Ruling) => ({
    shiftKey: ruling.shift.key,
    agencyId: ruling.shift.agencyId,
    version: STATE_VERSION,
    deadline: ruling.judgement.nextDeadline,
    liveNo: liveNoOf(ruling),
    leftMapNo: 0,
    state: JSON.stringify(ruling.state),
  });
  await saveStates(tx, rulings.filter(keepsDeadline).map(toRow));
  await saveStatesAndDeadlines(
    tx,
    rulings.filter(ruling => !keepsDeadline(ruling)).map(toRow),
  );

  // Set apart, so that an ordinary ping leaves this column's index alone.
  const moves = groupBy(
    rulings.filter(ruling => wasOnMap(ruling) !== isOnMap(ruling)),
    ruling => (isOnMap(ruling) ? ON_MAP : liveNoOf(ruling)),
  );
  for (const [leftMapNo, moved] of moves) {
    for (const keys of chunksOf(moved.map(({ shift }) => shift.key))) {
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
