import { timesOn } from '@guard/core/roster/hours';
import { dateSchema } from '@guard/core/schemas/fields';
import type { Hours, WeekFill } from '@guard/core/schemas/pattern';
import { shiftLengthProblem } from '@guard/core/schemas/shiftLength';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import type { TypedGuards } from './GuardsField';

export const TEAMS = ['day', 'night'] as const;

type Teams = Record<(typeof TEAMS)[number], Hours & { guards: TypedGuards }>;

export interface WeekValues extends Teams {
  postId: string;
  from: string;
  skipRestDays: boolean;
}

const NOBODY: TypedGuards = { ids: [], typed: '' };

export const blankWeek = (postId: string, from: string): WeekValues => ({
  postId,
  from,
  day: { startTime: '06:00', endTime: '18:00', guards: NOBODY },
  night: { startTime: '18:00', endTime: '06:00', guards: NOBODY },
  skipRestDays: true,
});

/** A shift with no guards is left out. */
export const weekFormSchema = (zone: string) =>
  z.custom<WeekValues>().transform((values, context): WeekFill => {
    const t = i18n.getFixedT(null, 'roster');
    const refuse = (path: string[], message: string | null) =>
      message && context.addIssue({ code: 'custom', path, message });
    const { postId, from, skipRestDays } = values;
    if (!dateSchema.safeParse(from).success) {
      refuse(['from'], t('chooseDate'));
      return z.NEVER;
    }

    const teams = TEAMS.flatMap(team => {
      const { guards, ...hours } = values[team];
      const [line] = guards.typed.trim().split('\n');
      refuse([team, 'guards'], line ? t('fill.unclear', { line }) : null);
      if (guards.ids.length === 0) {
        return [];
      }
      if (hours.startTime && hours.endTime) {
        const { startAt, endAt } = timesOn(from, hours, zone);
        refuse([team, 'endTime'], shiftLengthProblem(startAt, endAt));
      } else {
        refuse(
          [team, hours.startTime ? 'endTime' : 'startTime'],
          t('chooseTime'),
        );
      }
      return { ...hours, memberIds: guards.ids };
    });
    refuse(['day', 'guards'], teams.length > 0 ? null : t('fill.nobody'));
    return { postId, from, teams, skipRestDays };
  });
