import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../cards/Card';
import { ClaimStory } from '../../claims/ClaimCard';
import { Badge } from '../../text/Badge';
import { Quote } from '../../text/Quote';
import { Txt } from '../../text/Txt';
import { ValueRow } from '../../text/ValueRow';
import { joined } from '../useWording';
import type { LineChange, SeenLine } from './decision';

const LISTED = 5;
const FIGURES = [
  'scheduledMin',
  'verifiedMin',
  'deductedMin',
  'paidMin',
  'claimedMin',
] as const;

/** What happened to these lines after HR had looked at them. */
export function LineChanges({ changes }: { changes: LineChange[] }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  return (
    <>
      {changes.slice(0, LISTED).map(({ before, after }) => (
        <Card key={before.id} bar="warn">
          <Badge tone="warn" label={t('changed.title')} />
          <Txt variant="label">
            {joined(before.fullName, format.day(before.startAt))}
          </Txt>
          {after ? (
            <Differences before={before} after={after} />
          ) : (
            <Txt>{t('changed.gone')}</Txt>
          )}
        </Card>
      ))}
      {changes.length > LISTED && (
        <Txt tone="muted">
          {t('andMore', { number: changes.length - LISTED })}
        </Txt>
      )}
    </>
  );
}

const newIn = <Item,>(
  now: Item[],
  then: Item[],
  keyOf: (item: Item) => string,
) => now.filter(item => !then.some(each => keyOf(each) === keyOf(item)));

function Differences({ before, after }: Record<'before' | 'after', SeenLine>) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const parts = [
    ...FIGURES.filter(figure => before[figure] !== after[figure]).map(
      figure => (
        <ValueRow
          key={figure}
          label={t(`figure.${figure}`)}
          value={t('changed.figure', {
            before: format.minutes(before[figure]),
            after: format.minutes(after[figure]),
          })}
        />
      ),
    ),
    ...newIn(after.marks, before.marks, String).map(mark => (
      <Txt key={mark}>{t('changed.mark', { mark: t(`mark.${mark}`) })}</Txt>
    )),
    ...newIn(after.notes, before.notes, note => note.flagId + note.explanation)
      .filter(note => note.explanation)
      .map(({ flagId, explanation }) => (
        <Quote key={flagId} by={t('changed.explanation')} words={explanation} />
      )),
    ...newIn(
      after.claims,
      before.claims,
      claim => claim.id + claim.state + claim.minutes,
    ).map(claim => <ClaimStory key={claim.id} claim={claim} />),
    ...newIn(before.claims, after.claims, claim => claim.id).map(claim => (
      <Txt key={claim.id}>
        {t('changed.claimGone', {
          times: format.timeRange(claim.from, claim.to),
        })}
      </Txt>
    )),
  ];
  if (after.overrideReason && after.overrideReason !== before.overrideReason) {
    parts.push(
      <Quote key="hr" by={t('said.hr')} words={after.overrideReason} />,
    );
  }
  return parts.length > 0 ? parts : <Txt>{t('changed.other')}</Txt>;
}
