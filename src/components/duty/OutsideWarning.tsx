import DoorOpen from 'lucide-react-native/icons/door-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { DutyShift } from '../../services/duty/dutyStore';
import { outsideCost } from '../../services/tracking/outsideCost';
import type { Outside } from '../../services/tracking/shiftTrack';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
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
  const { colors } = useTheme();
  const { kind, seconds } = outsideCost(shift, outside, now);
  const isAlarming = !outside.awaitsFix || kind === 'untilFix';
  const tone = isAlarming ? 'bad' : 'warn';
  const Icon = outside.awaitsFix ? DoorOpen : TriangleAlert;

  function whatToDo() {
    if (outside.awaitsFix) {
      return t('findSignal');
    }
    return outside.mocked
      ? t('mocked')
      : t('wayBack', {
          distance: distanceWords(outside.distanceM),
          direction: directionWords(outside.bearingDeg),
        });
  }

  const { fill, tint, text } = colors[tone];
  return (
    <Stack
      gap="xs"
      style={[styles.warning, { borderColor: fill, backgroundColor: tint }]}
    >
      <Row role="alert">
        <Icon size={28} color={text} aria-hidden />
        <Txt variant="display" tone={tone} style={styles.title}>
          {t(outside.awaitsFix ? 'weak' : 'outside')}
        </Txt>
      </Row>
      <Txt variant="title">{whatToDo()}</Txt>
      <Txt variant={outside.awaitsFix ? 'body' : 'heading'} style={styles.cost}>
        {t(`cost.${kind}`, { seconds, time: format.time(shift.startAt) })}
      </Txt>
    </Stack>
  );
}

const styles = StyleSheet.create({
  warning: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  title: { flexShrink: 1 },
  cost: { fontVariant: ['tabular-nums'] },
});
