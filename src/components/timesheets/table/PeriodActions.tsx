import type { LockCheck } from '@guard/core/schemas/period';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsWide } from '../../../hooks/useIsWide';
import type { Tone } from '../../../themes/colors';
import { PillButton } from '../../buttons/PillButton';
import { Card } from '../../cards/Card';
import { FailureNotice } from '../../feedback/FailureNotice';
import { Row, Stack } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { LockDialog } from '../decisions/LockDialog';
import { ExportSheet } from '../ExportSheet';
import type { Place } from '../PlacePicker';
import { useExport } from '../useExport';

const STAGE_TONES = {
  running: 'neutral',
  review: 'warn',
  waiting: 'neutral',
  ready: 'good',
  locked: 'good',
} satisfies Record<string, Tone>;

function stageOf(check: LockCheck): keyof typeof STAGE_TONES {
  if (check.period.state === 'locked') {
    return 'locked';
  }
  if (check.unreviewedLines > 0) {
    return 'review';
  }
  if (check.canLock) {
    return 'ready';
  }
  return check.ended ? 'waiting' : 'running';
}

interface Props {
  check: LockCheck;
  place: Place | undefined;
}

/** Where the period stands. The green button is the next step: review, lock, export. */
export function PeriodActions({ check, place }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { period } = check;
  const payroll = useExport(period);
  const [panel, setPanel] = useState<'lock' | 'export'>();
  const close = () => setPanel(undefined);

  const stage = stageOf(check);
  const facts = {
    count: check.unreviewedLines,
    date: format.day(period.endDate),
    name: period.lockedByName,
    when: period.lockedAt && format.dateTime(period.lockedAt),
  };
  const look = (isNext: boolean) =>
    ({
      variant: isNext ? 'primary' : 'secondary',
      style: !isWide && styles.shared,
    }) as const;

  return (
    <Card bar={STAGE_TONES[stage]}>
      <Row wrap gap="md">
        <Stack style={styles.words}>
          <Txt variant="heading">{t(`stage.${stage}.title`, facts)}</Txt>
          <Txt variant="caption" tone="muted">
            {t(`stage.${stage}.detail`, facts)}
          </Txt>
        </Stack>
        <Row wrap style={isWide ? styles.shrinks : styles.whole}>
          {(period.state === 'open' || check.linesChangedAfterLock > 0) && (
            <PillButton
              {...look(stage === 'review')}
              label={t(stage === 'locked' ? 'afterLock.open' : 'review.open')}
              onPress={() =>
                navigation.navigate('NeedsReview', {
                  periodId: period.id,
                  ...(stage !== 'locked' && place?.scope),
                })
              }
            />
          )}
          {period.state === 'open' && (
            <PillButton
              {...look(stage === 'ready')}
              icon={Lock}
              label={t('lock.action')}
              onPress={() => setPanel('lock')}
            />
          )}
          <PillButton
            {...look(stage === 'locked')}
            icon={Download}
            label={t('export.csv')}
            busy={!!payroll.preparing}
            // A filter must never shorten the payroll file unasked.
            onPress={() =>
              place ? setPanel('export') : payroll.start('guards')
            }
          />
          <PillButton
            {...look(false)}
            label={t('export.more')}
            onPress={() => setPanel('export')}
          />
        </Row>
      </Row>
      <FailureNotice error={payroll.error} />
      {panel === 'lock' && <LockDialog period={period} onClose={close} />}
      {panel === 'export' && (
        <ExportSheet period={period} only={place} onClose={close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 0 },
  shrinks: { flexShrink: 1 },
  whole: { width: '100%' },
  shared: { flexGrow: 1 },
});
