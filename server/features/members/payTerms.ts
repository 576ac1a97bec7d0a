import { parseRate } from '@guard/core/money/rates';
import type { AuditAction, AuditDetail } from '@guard/core/schemas/audit';
import type { MemberChange } from '@guard/core/schemas/member';
import {
  FIRST_STEP,
  NEEDS_RATE,
  PAY_TERMS,
  type PayTerm,
  type StepChange,
  type StepParams,
} from '@guard/core/schemas/payTerms';
import { payTermsChanged } from '../../derived/changes';
import type { Tx } from '../../platform/db/types';
import { ApiError, refusal } from '../../platform/http/errors';
import { detailsOf, recordAudit, type Actor } from '../../records/audit';
import { todayAt, type MemberRow } from '../../records/members';
import {
  deleteStep,
  FROM_THE_START,
  loadHistory,
  presentTerms,
  savePayTerms,
  termsOn,
  type Step,
} from '../../records/payTerms';

/** Who changes whose terms, and when. */
interface Edit {
  tx: Tx;
  actor: Actor;
  member: MemberRow;
  now: number;
}

async function recordChange(
  { tx, actor, member, now }: Edit,
  action: AuditAction,
  details: AuditDetail[],
  earliestDate: string,
) {
  await recordAudit(tx, actor, {
    at: now,
    action,
    subjectId: member.id,
    subject: member.fullName,
    details,
  });
  await payTermsChanged(tx, member.agencyId, [member.id], earliestDate);
}

/** Gives the member a new rate, a new rest day or both, from a date on. */
export async function addSteps(edit: Edit, change: MemberChange) {
  const { tx, member, now } = edit;
  const date =
    change.effectiveFrom ?? (await todayAt(tx, member.agencyId, now));
  const before = presentTerms(termsOn(await loadHistory(tx, member.id), date));
  if (member.role === 'guard' && !before.hourlyRate && !change.hourlyRate) {
    throw refusal('invalid', NEEDS_RATE, 'hourlyRate');
  }

  const details: AuditDetail[] = [];
  async function save(field: PayTerm, from: string, step: Step) {
    const to = change[field];
    const changed = detailsOf({ [field]: to }, before);
    // Terms that are given a date hold from it, though they are already in force.
    const isMeant = changed.length > 0 || change.effectiveFrom;
    if (isMeant && (await savePayTerms(tx, member.id, from, step))) {
      details.push(changed[0] ?? { field, to: to ?? null });
    }
  }
  const rateFrom = before.hourlyRate ? date : FROM_THE_START;
  if (change.hourlyRate) {
    await save('hourlyRate', rateFrom, {
      hourlyRate: parseRate(change.hourlyRate)!,
    });
  }
  await save('restDay', date, { restDay: change.restDay });
  if (details.length > 0) {
    details.push({ field: 'effectiveFrom', to: date });
    await recordChange(edit, 'member.rate_changed', details, rateFrom);
  }
}

async function findStep({ tx, member }: Edit, { term, date }: StepParams) {
  const isFirst = date === FIRST_STEP;
  const from = isFirst ? FROM_THE_START : date;
  const [step, next] = (await loadHistory(tx, member.id)).filter(
    terms => terms.steps.includes(term) && terms.effectiveFrom >= from,
  );
  if (step?.effectiveFrom !== from) {
    throw new ApiError(
      404,
      'not_found',
      'Nothing starts on that date any more. A colleague may have moved it.',
    );
  }
  const audited = {
    [term]: presentTerms(step)[term],
    effectiveFrom: isFirst ? undefined : from,
  };
  return { step, next, from, isFirst, audited };
}

/** Corrects a step's value, its date or both, as if it had been typed so. */
export async function changeStep(
  edit: Edit,
  which: StepParams,
  change: StepChange,
) {
  const { tx, member } = edit;
  const { term } = which;
  const { step, from, isFirst, audited } = await findStep(edit, which);
  const { effectiveFrom: to = from, restDay = step.restDay } = change;
  const stray = PAY_TERMS.find(
    each => each !== term && change[each] !== undefined,
  );
  if (stray) {
    throw refusal(
      'invalid',
      'Change the rate and the rest day one at a time.',
      stray,
    );
  }
  if (isFirst && to !== from) {
    throw refusal(
      'first_step',
      'The first one covers all earlier dates, so it has no date.',
      'effectiveFrom',
    );
  }
  const there = termsOn(await loadHistory(tx, member.id), to);
  if (to !== from && there.effectiveFrom === to && there.steps.includes(term)) {
    throw refusal(
      'date_taken',
      'Another one starts on that date. Change or remove it first.',
      'effectiveFrom',
    );
  }

  const after = { ...audited, ...change };
  const changed = detailsOf(after, audited);
  if (changed.length === 0) {
    return;
  }
  const hourlyRate = change.hourlyRate
    ? parseRate(change.hourlyRate)
    : step.hourlyRate;
  await deleteStep(tx, member.id, term, from);
  await savePayTerms(tx, member.id, to, {
    [term]: { hourlyRate, restDay }[term],
  });
  // What stayed the same is listed too, since it says which step this was.
  const details = detailsOf(after).map(
    same => changed.find(detail => detail.field === same.field) ?? same,
  );
  await recordChange(
    edit,
    'member.rate_changed',
    details,
    to < from ? to : from,
  );
}

/** The step before it then runs on. The first has none, so the next takes its place. */
export async function removeStep(
  edit: Edit,
  which: StepParams,
  seen: StepChange,
) {
  const { tx, member } = edit;
  const { term } = which;
  const { next, from, isFirst, audited } = await findStep(edit, which);
  if (seen[term] !== undefined && seen[term] !== audited[term]) {
    throw refusal(
      'changed',
      'A colleague has just changed this one. Look at the list again.',
    );
  }
  if (!isFirst) {
    await deleteStep(tx, member.id, term, from);
  } else if (next) {
    await deleteStep(tx, member.id, term, next.effectiveFrom);
    await savePayTerms(tx, member.id, from, { [term]: next[term] });
  } else {
    throw refusal('only_step', 'This is the only one. Change it instead.');
  }
  await recordChange(edit, 'member.rate_removed', detailsOf(audited), from);
}
