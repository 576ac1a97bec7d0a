import {
  castsDoubt,
  type ReviewReason,
  type TimesheetLine,
} from '@guard/core/schemas/line';
import { withFallback } from '@guard/core/schemas/tolerant';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../themes/colors';
import { Row } from '../layout/Stack';
import { Badge, type BadgeProps } from '../text/Badge';

const TONES = {
  absent: 'bad',
  excused: 'warn',
  late: 'warn',
  breach: 'bad',
  stale: 'neutral',
  left_early: 'warn',
} as const;
export const deductionTone = withFallback(TONES, 'warn');

/** Reasons that no deduction, claim or mark already tells. */
const isUntold = (reason: ReviewReason) =>
  reason !== 'claimed' &&
  reason !== 'missed' &&
  reason !== 'late' &&
  reason !== 'cut_short' &&
  reason !== 'deducted' &&
  reason !== 'marked';

export function lineTone(line: TimesheetLine): Tone {
  if (line.claimedMin > 0) {
    return 'warn';
  }
  if (line.paidMin >= line.scheduledMin) {
    return line.paidMin > 0 ? 'good' : 'neutral';
  }
  return line.deductions.some(
    ({ kind, givenBack }) => !givenBack && deductionTone(kind) === 'bad',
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

  if (line.status === 'cancelled') {
    badges.push({ label: t('cancelled.badge') });
  }
  const kinds = withoutDeductions ? [] : line.deductions.map(each => each.kind);
  for (const kind of new Set(kinds)) {
    const minutes = line.deductions
      .filter(each => each.kind === kind)
      .reduce((sum, each) => sum + each.minutes, 0);
    const time = kind === 'absent' || !minutes ? '' : format.minutes(minutes);
    badges.push({
      label: `${t(`segment.${kind}`)} ${time}`.trim(),
      tone: deductionTone(kind),
    });
  }
  if (line.overrideKind) {
    badges.push({ label: t(`overridden.${line.overrideKind}`), tone: 'good' });
  }
  const labelOf = (figure: 'claimedMin' | 'paidElsewhereMin') =>
    `${t(`figure.${figure}`)} ${format.minutes(line[figure])}`;
  // A single claim gives its own minutes.
  if (line.claimedMin > 0 && line.claims.length > 1) {
    badges.push({ label: labelOf('claimedMin'), tone: 'warn' });
  }
  if (line.paidElsewhereMin > 0) {
    badges.push({ label: labelOf('paidElsewhereMin') });
  }
  for (const mark of line.marks) {
    badges.push({
      label: t(`mark.${mark}`),
      tone: castsDoubt(mark) ? 'warn' : 'neutral',
    });
  }
  for (const reason of forReview ? line.reviewReasons.filter(isUntold) : []) {
    badges.push({ label: t(`reason.${reason}`), tone: 'warn' });
  }
  if (
    line.verifiedMin > 0 &&
    line.verifiedMin === line.scheduledMin &&
    !line.marks.some(castsDoubt) &&
    !withoutDeductions
  ) {
    badges.unshift({ label: t('fullyVerified'), tone: 'good' });
  }

  return badges.length > 0 ? (
    <Row wrap gap="xs">
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </Row>
  ) : null;
}
