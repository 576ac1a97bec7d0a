import {
  eventAgeRefusal,
  pingRefusal,
  REFUSALS,
} from '@guard/core/judge/admission';
import type { ShiftFacts } from '@guard/core/judge/facts';
import type { NoteUpload } from '@guard/core/schemas/phoneNote';
import type { RejectedPing } from '@guard/core/schemas/ping';
import { notesArrived } from '../../derived/changes';
import { groupBy } from '../../platform/db/groupBy';
import type { Tx } from '../../platform/db/types';
import { loadJudgedShifts } from '../../records/judgedShifts';
import { loadPhoneNotes } from '../../records/phoneNotes';
import { MAX_CHECKS, TOO_MANY_CHECKS } from '../../records/presenceChecks';
import { loadFacts } from '../../records/shiftEvidence';

/** Three times what the longest shift yields when it is silent throughout. */
const MAX_NOTES_PER_SHIFT = 1000;

const OFF_DUTY = 'This note is from outside the shift.';
const MESSAGES = {
  ...REFUSALS,
  before_shift: OFF_DUTY,
  after_close: OFF_DUTY,
  not_found: 'This shift is not assigned to you.',
  too_many: `A shift holds at most ${MAX_NOTES_PER_SHIFT} notes.`,
  too_many_checks: TOO_MANY_CHECKS,
};

const rejection = ({ id }: NoteUpload, code: keyof typeof MESSAGES) => ({
  id,
  code,
  message: MESSAGES[code],
});

/** As with pings, the first to arrive stands. */
const identityOf = ({ at, kind }: { at: number; kind: string }) =>
  `${at} ${kind}`;

function refusalOf(facts: ShiftFacts, at: number, kind: string, now: number) {
  const code = pingRefusal(facts, at, now);
  if (kind === 'check_shown') {
    // Its answer would be refused as too old, and the check then taken for missed.
    return code ?? eventAgeRefusal(at, now);
  }
  // A phone that stayed off past the close can say so only afterwards.
  return code === 'after_close' && kind === 'app_restarted' ? null : code;
}

/** Stores one guard's notes, and answers as for pings. */
export async function storeNotes(
  tx: Tx,
  memberId: string,
  sent: (NoteUpload | RejectedPing)[],
  now: number,
) {
  const rejected = sent.filter(note => 'message' in note);
  const unplaced = groupBy(
    sent.filter(note => 'shiftId' in note),
    note => note.shiftId,
  );
  const shifts = (await loadJudgedShifts(tx, [...unplaced.keys()])).filter(
    shift => shift.memberId === memberId,
  );
  const stored = await loadPhoneNotes(
    tx,
    shifts.map(shift => shift.key),
  );

  const rows = [];
  for (const { shift, facts } of await loadFacts(tx, shifts)) {
    const earlier = stored.get(shift.key) ?? [];
    const known = new Set(earlier.map(identityOf));
    let checksLeft =
      MAX_CHECKS - earlier.filter(({ kind }) => kind === 'check_shown').length;
    for (const note of unplaced.get(shift.id)!) {
      const { id, kind, batteryPct = null } = note;
      const at = Date.parse(note.at);
      if (known.has(identityOf({ at, kind }))) {
        continue;
      }
      const isFull = known.size >= MAX_NOTES_PER_SHIFT;
      const code = isFull ? 'too_many' : refusalOf(facts, at, kind, now);
      if (code) {
        rejected.push(rejection(note, code));
      } else if (kind === 'check_shown' && checksLeft-- <= 0) {
        rejected.push(rejection(note, 'too_many_checks'));
      } else {
        known.add(identityOf({ at, kind }));
        const level = batteryPct && Math.round(batteryPct);
        rows.push({ id, shiftKey: shift.key, at, kind, batteryPct: level });
      }
    }
    unplaced.delete(shift.id);
  }
  for (const note of [...unplaced.values()].flat()) {
    rejected.push(rejection(note, 'not_found'));
  }

  if (rows.length > 0) {
    await tx.insertInto('phoneNotes').values(rows).execute();
    await notesArrived(tx, shifts, rows, now);
  }
  return { accepted: sent.length - rejected.length, rejected };
}
