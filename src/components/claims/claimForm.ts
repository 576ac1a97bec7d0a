import { nextInstantAt } from '@guard/core/roster/nextInstantAt';
import {
  CLAIM_REACH_MS,
  newClaimSchema,
  wholeShiftClaimsSchema,
  type ClaimKind,
} from '@guard/core/schemas/claim';
import type { Shift } from '@guard/core/schemas/shift';
import {
  addDays,
  dateAt,
  instantAt,
  wallClockAt,
} from '@guard/core/time/calendar';
import type { Span } from '@guard/core/time/spans';
import { toIso } from '@guard/core/time/units';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

export type ClaimedShift = Pick<
  Shift,
  'id' | 'memberName' | 'postName' | 'startAt' | 'endAt'
>;

export interface ClaimValues {
  kind: ClaimKind;
  /** Times of day. */
  from: string;
  to: string;
  several: boolean;
  shiftIds: string[];
  reason: string;
}

/** What a time of day is read against. */
export interface ClaimSetting {
  shift: Pick<Shift, 'startAt' | 'endAt'>;
  /** The times that the form opened with. */
  offered: Span;
  zone: string;
}

/**
 * A claim can reach over more than a day, so a time of day is read as the one
 * nearest to the offer that fits the shift. Known times keep their seconds.
 */
export function claimedSpan(
  typed: Pick<ClaimValues, 'from' | 'to'>,
  { shift, offered, zone }: ClaimSetting,
): Span | undefined {
  if (!typed.from || !typed.to) {
    return undefined;
  }
  const startAt = Date.parse(shift.startAt);
  const endAt = Date.parse(shift.endAt);
  const exactly = (instant: number, known: number[]) =>
    known.find(
      each => wallClockAt(each, zone) === wallClockAt(instant, zone),
    ) ?? instant;
  const distance = ({ from }: Span) => Math.abs(from - offered.from);

  const readings = [-1, 0, 1]
    .map(days => {
      const date = addDays(dateAt(offered.from, zone), days);
      const from = instantAt(date, typed.from, zone);
      return {
        from: exactly(from, [offered.from, startAt]),
        to: exactly(nextInstantAt(typed.to, from, zone), [offered.to, endAt]),
      };
    })
    .sort((one, other) => distance(one) - distance(other));
  return (
    readings.find(
      ({ from, to }) => from >= startAt && to <= endAt + CLAIM_REACH_MS,
    ) ?? readings[0]
  );
}

/** Gives the body of one claim, or of a claim on several whole shifts. */
export const claimFormSchema = (setting: ClaimSetting) =>
  z.custom<ClaimValues>().transform((values, context) => {
    const span = claimedSpan(values, setting);
    if (!span && !values.several) {
      context.addIssue({
        code: 'custom',
        path: [values.from ? 'to' : 'from'],
        message: i18n.t('roster:chooseTime'),
      });
      return z.NEVER;
    }
    const schema = values.several ? wholeShiftClaimsSchema : newClaimSchema;
    const claim = schema.safeParse({
      ...values,
      ...(span && { from: toIso(span.from), to: toIso(span.to) }),
    });
    claim.error?.issues.forEach(({ path, message }) =>
      context.addIssue({ code: 'custom', path, message }),
    );
    return claim.data ?? z.NEVER;
  });

export type ClaimBody = z.output<ReturnType<typeof claimFormSchema>>;
