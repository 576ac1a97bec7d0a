import type { AuditAction } from '@guard/core/schemas/audit';
import {
  FLAG_MAX_NOTES,
  type FlagChange,
  type FlagState,
} from '@guard/core/schemas/flag';
import type { Updateable } from 'kysely';
import { flagChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit } from '../../records/audit';
import { notesJson, notesOf, type FlagRow } from '../../records/flags';
import { nameOf } from '../../records/members';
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

/** Nothing for a blank note, or for its writer's last one sent again. */
function withNote(
  flag: FlagRow,
  text: FlagChange['note'],
  byName: string,
  at: number,
) {
  const notes = notesOf(flag);
  if (!text || (text === flag.note && byName === notes.at(-1)?.byName)) {
    return undefined;
  }
  if (notes.length >= FLAG_MAX_NOTES) {
    const message = `A flag holds at most ${FLAG_MAX_NOTES} notes.`;
    throw refusal('too_many_notes', message, 'note');
  }
  return {
    note: text,
    notes: notesJson.write([...notes, { at, byName, text }]),
  };
}

export async function changeFlag(
  tx: Tx,
  caller: Caller,
  flag: FlagRow,
  change: FlagChange,
  now: number,
) {
  if (flag.withdrawn && change.state !== 'resolved') {
    throw refusal(
      'flag_withdrawn',
      'Later evidence has disproved this flag, so it stays resolved.',
      'state',
    );
  }
  // Whoever acknowledges a resolved flag has not yet seen that it is resolved.
  const isLate = flag.state === 'resolved' && change.state === 'acknowledged';
  const state = isLate ? flag.state : change.state;
  const byName = await nameOf(tx, caller.memberId);
  const noted = withNote(flag, change.note, byName, now);
  const details = detailsOf(
    { state, note: noted?.note },
    { state: flag.state },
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
      ...noted,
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
