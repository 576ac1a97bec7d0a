import { roundToMinutes } from '@guard/core/judge/minutes';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { DutyShift } from '../../services/duty/dutyStore';
import type { Readiness } from '../../services/duty/readiness';
import type { Tracking } from '../../services/tracking/tracker';
import { troubleWords } from '../../services/tracking/troubleWords';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Notice } from '../feedback/Notice';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { Guidance } from './Guidance';
import { OutsideWarning } from './OutsideWarning';
import { positionGuidance } from './positionWords';

interface Props {
  shift: DutyShift;
  tracking: Tracking;
  /** Given when being on duty is the main news, and not a step that is due. */
  readiness?: Readiness;
  now: number;
}

export function OnDutyBanner({ shift, tracking, readiness, now }: Props) {
  const { t } = useTranslation(['duty', 'tracking']);
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const { outside } = tracking;
  // A full disk stops nothing; the unsent items' notice tells of it.
  const trouble = tracking.trouble === 'storage_full' ? null : tracking.trouble;

  function standing(given: Readiness) {
    if (given.kind !== 'ready') {
      const { title, message } = positionGuidance(given);
      return `${title}. ${message}`;
    }
    if (shift.nextClockInAt) {
      return t('banner.handedOver', { time: format.time(shift.endAt) });
    }
    return now < shift.startAt
      ? t('banner.early', { time: format.time(shift.startAt) })
      : t('banner.onPost');
  }

  // The tracker may have read the clock a moment after this screen did.
  const elapsedMin = Math.max(
    roundToMinutes(now - (shift.clockInAt ?? now)),
    tracking.verifiedMin,
  );
  const figures = {
    elapsed: format.minutes(elapsedMin),
    verified: format.minutes(tracking.verifiedMin),
    lastPing: format.time(tracking.lastPingAt),
  };

  return (
    <Stack role="region" aria-label={t('banner.onDuty')}>
      {outside && <OutsideWarning shift={shift} outside={outside} now={now} />}
      {trouble && (
        <Notice
          tone="bad"
          title={t('tracking:trouble.title')}
          message={troubleWords(trouble, shift.id)}
          action={{
            label: t('notice.fix'),
            onPress: () => navigation.navigate('Permissions'),
          }}
        />
      )}
      {readiness && !outside && !trouble && (
        <Guidance
          tone={readiness.kind === 'ready' ? 'good' : 'warn'}
          icon={ShieldCheck}
          title={t('banner.onDuty')}
          message={standing(readiness)}
        />
      )}
      <Row wrap gap="md" style={styles.figures}>
        {(['elapsed', 'verified', 'lastPing'] as const).map(name => (
          <Stack key={name} accessible style={styles.figure}>
            <Txt variant="caption" tone="muted">
              {t(`banner.${name}`)}
            </Txt>
            <Txt variant="heading" style={styles.value}>
              {figures[name]}
            </Txt>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  figures: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  figure: { flexGrow: 1, gap: 0 },
  value: { fontVariant: ['tabular-nums'] },
}));
