import type { PatternOutcome } from '@guard/core/schemas/pattern';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Question } from '../../hooks/useQuestion';
import { i18n } from '../../i18n/i18n';
import { translateMessage } from '../../i18n/translateMessage';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

/** What a pattern would do, and all about it that deserves a second look. */
export function PatternPreview({
  lastStartAt,
  unchanged = 0,
  past = 0,
  skipped = 0,
  skips = [],
  longDuties = [],
}: Partial<PatternOutcome>) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  const unlisted = skips.reduce((left, skip) => left - skip.count, skipped);
  return (
    <>
      {!!lastStartAt && (
        <Txt>{t('preview.last', { date: format.date(lastStartAt) })}</Txt>
      )}
      {unchanged > 0 && (
        <Txt>{t('preview.unchanged', { count: unchanged })}</Txt>
      )}
      {past > 0 && (
        <Notice
          tone="warn"
          title={t('preview.past', { count: past })}
          message={t('preview.pastMeans')}
        />
      )}
      {longDuties.length > 0 && (
        <Notice
          tone="warn"
          title={t('preview.longDuty')}
          message={longDuties
            .map(
              ({ memberName, from, to }) =>
                `${memberName}: ${format.dateTime(from)} – ${format.dateTime(to)}`,
            )
            .join('\n')}
        />
      )}
      {skipped > 0 && (
        <Txt variant="label" tone="bad">
          {t('preview.skipped', { count: skipped })}
        </Txt>
      )}
      {skips.map(({ memberName, postName, startAt, message, count }, index) => (
        <Stack key={index} gap="xs">
          <Txt variant="label">
            {`${memberName} · ${postName} · ${format.day(startAt)}`}
            {count > 1 && ` ${t('preview.andMore', { number: count - 1 })}`}
          </Txt>
          <Txt variant="caption" tone="muted">
            {translateMessage(message)}
          </Txt>
        </Stack>
      ))}
      {unlisted > 0 && <Txt>{t('preview.andMore', { number: unlisted })}</Txt>}
    </>
  );
}

type Previewed = Partial<PatternOutcome> & { saved: number };

export const questionOf = (outcome: Previewed): Question => ({
  title: outcome.saved
    ? i18n.t('roster:preview.title', { count: outcome.saved })
    : i18n.t('roster:preview.nothing'),
  confirmLabel: i18n.t('roster:preview.confirm'),
  disabled: outcome.saved === 0,
  children: <PatternPreview {...outcome} />,
});

export const isDoubtful = ({ saved, past, skipped, longDuties }: Previewed) =>
  Boolean(!saved || past || skipped || longDuties?.length);

/** The roster may have changed since the preview, so the result is told too. */
export function announce(
  { saved, skipped }: Previewed,
  verb: 'saved' | 'cancelled' = 'saved',
) {
  const done = i18n.t(`roster:${verb}`, { count: saved });
  if (skipped) {
    toast.info(
      `${done} ${i18n.t('roster:preview.skipped', { count: skipped })}`,
    );
  } else {
    toast.success(done);
  }
}
