import { patternCalls } from '@guard/core/api/patterns';
import { shiftCalls } from '@guard/core/api/shifts';
import { repeatedTimes } from '@guard/core/roster/repeat';
import type { Shift } from '@guard/core/schemas/shift';
import { toIso } from '@guard/core/time/units';
import type { Question } from '../../hooks/useQuestion';
import { i18n } from '../../i18n/i18n';
import { previewPattern } from '../../redux/endpoints/patterns';
import { callApi } from '../../services/api/callApi';
import { trustedNow } from '../../services/clock/trustedTime';
import { reliefEffect } from '../shift-actions/ReliefDialog';
import { isDoubtful, questionOf } from './PatternPreview';
import { seriesChangeOf } from './series';
import { parseTimes, type PlannedShift } from './shiftForm';

interface Context {
  /** The shift being edited. */
  shift?: Shift;
  /** Of the guard that the plan is for. */
  memberName: string;
  zone: string;
}

async function foresee(
  plan: PlannedShift,
  { shift, memberName, zone }: Context,
) {
  const first = parseTimes(plan);
  const times = plan.repeat ? repeatedTimes(first, plan.repeat, zone) : [first];
  const isNewStart = plan.startAt !== shift?.startAt;
  const { longDuty } = await callApi(shiftCalls.clashes, {
    body: { ...plan, exceptShiftId: shift?.id },
  });
  return {
    saved: times.length,
    lastStartAt: toIso((times.at(-1) ?? first).startAt),
    past: times.filter(time => isNewStart && time.endAt <= trustedNow()).length,
    longDuties: longDuty ? [{ memberName, ...longDuty }] : [],
  };
}

/** What to ask before a shift's form is saved, if anything. */
export async function shiftQuestion(
  plan: PlannedShift,
  context: Context,
): Promise<Question | undefined> {
  const { shift, memberName: name, zone } = context;
  if (shift && plan.following) {
    const body = seriesChangeOf(shift, plan, zone);
    return questionOf(
      await previewPattern(patternCalls.changeFollowing, { body }),
    );
  }
  const outcome = await foresee(plan, context);
  const doubt = isDoubtful(outcome) ? questionOf(outcome) : undefined;
  const t = i18n.getFixedT(null, 'roster');
  return shift && plan.memberId !== shift.memberId
    ? {
        ...doubt,
        title: t('give.title', { name }),
        message: `${t('give.ownShift', { name })} ${reliefEffect(shift, trustedNow())}`,
        confirmLabel: t('give.confirm'),
      }
    : doubt;
}
