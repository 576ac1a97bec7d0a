import type { AuditAction } from '@guard/core/schemas/audit';
import type { FlagChange, FlagState } from '@guard/core/schemas/flag';
import type { Updateable } from 'kysely';
import { flagChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import type { FlagRow } from '../../records/flags';
import type { FlagsTable } from '../../records/schema/evidenceTables';
import { nameShift } from '../../records/shifts';

type Edit = Updateable<FlagsTable>;

const ACTIONS: Record<FlagState, AuditAction> = {
  open: 'flag.changed',
  acknowledged: 'flag.acknowledged',
  resolved: 'flag.resolved',
};

async function editFlag(tx: Tx, flag: FlagRow, edit: Edit, now: number) {
  await tx.updateTable('flags').set(edit).where('key', '=', flag.key).execute();
  await flagChanged(tx, flag, now);
}

/** Who took the flag to `state`, and when. A step back clears the later step. */
function signatureOf(state: FlagState, by: string, at: number): Edit {
  const unresolved = { resolvedAt: null, resolvedBy: null };
  return {
    open: { ...unresolved, acknowledgedAt: null, acknowledgedBy: null },
    acknowledged: { ...unresolved, acknowledgedAt: at, acknowledgedBy: by },
    resolved: { resolvedAt: at, resolvedBy: by },
  }[state];
}

export async function changeFlag(
  tx: Tx,
  caller: Caller,
  flag: FlagRow,
  change: FlagChange,
  now: number,
) {
  const { state } = change;
  const note = change.note || flag.note;
  if (flag.withdrawn && state !== 'resolved') {
    throw refusal(
      'flag_withdrawn',
      'Later evidence has disproved this flag, so it stays resolved.',
      'state',
    );
  }
  const details = detailsOf(
    { state, note },
    { state: flag.state, note: flag.note },
  );
  if (details.length === 0) {
    return;
  }
  const hasMoved = state !== flag.state;
  await editFlag(
    tx,
    flag,
    {
      state,
      note,
      ...(hasMoved && signatureOf(state, caller.memberId, now)),
    },
    now,
  );
  await recordAudit(tx, caller, {
    at: now,
    action: hasMoved ? ACTIONS[state] : 'flag.changed',
    subjectId: flag.id,
    subject: nameShift(flag),
    details,
  });
}

export async function explainFlag(
  tx: Tx,
  flag: FlagRow,
  explanation: string,
  now: number,
) {
  if (explanation !== flag.explanation) {
    await editFlag(tx, flag, { explanation, explainedAt: now }, now);
  }
}
