import type { TimesheetLine } from '@guard/core/schemas/line';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../themes/colors';
import { Row } from '../layout/Stack';
import { Badge, type BadgeProps } from '../text/Badge';

export const DEDUCTION_TONES = {
  absent: 'bad',
  late: 'warn',
  breach: 'bad',
  stale: 'neutral',
  left_early: 'warn',
} as const;

/** Reasons that no deduction or mark already tells. */
const OTHER_REASONS = [
  'long_unconfirmed',
  'explained',
  'breach_shrank',
  'evidence_changed',
] as const;

export function lineTone(line: TimesheetLine): Tone {
  if (line.paidMin >= line.scheduledMin) {
    return 'good';
  }
  return line.deductions.some(
    ({ kind, givenBack }) => !givenBack && DEDUCTION_TONES[kind] === 'bad',
  ) && line.overrideMin === null
    ? 'bad'
    : 'warn';
}

interface Props {
  line: TimesheetLine;
  /** Leave the deductions out where they are told in sentences. */
  withoutDeductions?: boolean;
  /** Adds what only HR acts on. */
  forReview?: boolean;
}

export function LineBadges({ line, withoutDeductions, forReview }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const badges: BadgeProps[] = [];

  const kinds = withoutDeductions ? [] : line.deductions.map(each => each.kind);
  for (const kind of new Set(kinds)) {
    const minutes = line.deductions
      .filter(each => each.kind === kind)
      .reduce((sum, each) => sum + each.minutes, 0);
    const time = kind === 'absent' || !minutes ? '' : format.minutes(minutes);
    badges.push({
      label: `${t(`segment.${kind}`)} ${time}`.trim(),
      tone: DEDUCTION_TONES[kind],
    });
  }
  if (line.overrideKind) {
    badges.push({ label: t(`overridden.${line.overrideKind}`), tone: 'good' });
  }
  badges.push(...line.marks.map(mark => ({ label: t(`mark.${mark}.name`) })));
  for (const reason of OTHER_REASONS) {
    if (forReview && line.reviewReasons.includes(reason)) {
      badges.push({ label: t(`reason.${reason}`), tone: 'warn' });
    }
  }
  if (line.verifiedMin === line.scheduledMin && !withoutDeductions) {
    badges.unshift({ label: t('fullyVerified'), tone: 'good' });
  }

  return badges.length > 0 ? (
    <Row wrap gap="xs">
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  ) : null;
}
