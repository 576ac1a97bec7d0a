import { SECOND } from '@guard/core/time/units';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { DutyShift } from '../../services/duty/dutyStore';
import type { Outside } from '../../services/tracking/shiftTrack';
import { radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { directionWords, distanceWords } from './positionWords';

interface Props {
  shift: DutyShift;
  outside: Outside;
  now: number;
}

/** The loudest thing in the app, because it is costing the guard money. */
export function OutsideWarning({ shift, outside, now }: Props) {
  const { t } = useTranslation('duty', { keyPrefix: 'banner' });
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();

  function cost() {
    if (now >= shift.endAt) {
      return t('unpaid');
    }
    if (outside.returnBy !== null) {
      const seconds = Math.floor((outside.returnBy - now) / SECOND);
      return t('secondsLeft', { seconds: Math.max(0, seconds) });
    }
    return now < shift.startAt
      ? t('early', { time: format.time(shift.startAt) })
      : t('deducting');
  }

  return (
    <Stack gap="xs" style={styles.warning}>
      <Row role="alert">
        <TriangleAlert size={28} color={colors.bad.text} aria-hidden />
        <Txt variant="display" tone="bad" style={styles.title}>
          {t('outside')}
        </Txt>
      </Row>
      <Txt variant="title">
        {outside.mocked
          ? t('mocked')
          : t('wayBack', {
              distance: distanceWords(outside.distanceM),
              direction: directionWords(outside.bearingDeg),
            })}
      </Txt>
      <Txt variant="heading" style={styles.cost}>
        {cost()}
      </Txt>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  warning: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.bad.fill,
    backgroundColor: colors.bad.tint,
  },
  title: { flexShrink: 1 },
  cost: { fontVariant: ['tabular-nums'] },
}));
