import { displayPesos } from '@guard/core/money/pesos';
import type { TimesheetLine } from '@guard/core/schemas/line';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../themes/metrics';
import { IconButton } from '../../buttons/IconButton';
import { DayCard } from '../../cards/DayCard';
import { Stack } from '../../layout/Stack';
import { Badge } from '../../text/Badge';
import { Txt } from '../../text/Txt';
import { LineBadges, lineTone } from '../LineBadges';
import { joined } from '../useWording';

interface Props {
  line: TimesheetLine;
  forReview: boolean;
  onShowMap: () => void;
}

export function LineCard({ line, forReview, onShowMap }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const { shiftId, startAt, clockInAt, clockOutAt } = line;
  return (
    <View>
      <DayCard
        day={format.dayOfMonth(startAt)}
        weekday={format.weekday(startAt)}
        bar={lineTone(line)}
        onPress={() => navigation.navigate('ShiftStatement', { shiftId })}
      >
        <Stack style={styles.besidePin}>
          <Txt variant="heading">
            {joined(format.minutes(line.paidMin), displayPesos(line.totalPay))}
          </Txt>
          <Txt variant="caption" tone="muted">
            {line.postName}
          </Txt>
        </Stack>
        <Txt>
          {clockInAt
            ? joined(
                t('in', { time: format.time(clockInAt) }),
                clockOutAt
                  ? t('out', { time: format.time(clockOutAt) })
                  : t('noClockOut'),
              )
            : t('scheduledFor', {
                times: format.timeRange(startAt, line.endAt),
              })}
        </Txt>
        <LineBadges line={line} forReview={forReview} />
        {!!line.overrideReason && (
          <Txt variant="caption" tone="muted" numberOfLines={2}>
            {t('hrSaid', { reason: line.overrideReason })}
          </Txt>
        )}
        {forReview && line.needsReview && (
          <Badge tone="warn" label={t('review.title')} />
        )}
      </DayCard>
      {clockInAt && (
        <IconButton
          icon={MapPin}
          label={t('mapOf', { day: format.day(startAt) })}
          onPress={onShowMap}
          style={styles.pin}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  besidePin: { gap: 0, paddingRight: space.xxl },
  pin: { position: 'absolute', top: space.xs, right: space.xs },
});
