import { displayPesos } from '@guard/core/money/pesos';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../themes/metrics';
import { IconButton } from '../../buttons/IconButton';
import { DayCard } from '../../cards/DayCard';
import { ClaimStory } from '../../claims/ClaimCard';
import { Divider } from '../../layout/Divider';
import { Stack } from '../../layout/Stack';
import { Badge } from '../../text/Badge';
import { Txt } from '../../text/Txt';
import { LineBadges, lineTone } from '../LineBadges';
import { untoldReasonOf, wasMoved } from '../lineFacts';
import { joined, useWording } from '../useWording';
import type { ListedShift } from './shiftsOf';

interface Props extends ListedShift {
  forReview: boolean;
  onShowMap: () => void;
}

export function LineCard({ line, paid, forReview, onShowMap }: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const { shiftId, startAt, clockInAt, clockOutAt } = line;
  const { paidMin = 0, totalPay = '0.00' } = paid ?? {};
  const since = useWording().afterLock(line.paidMin, paidMin);
  const reason = untoldReasonOf(line);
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
            {joined(format.minutes(paidMin), displayPesos(totalPay))}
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
                  : line.marks.includes('auto_closed') && t('noClockOut'),
                wasMoved(line) && t('moved'),
              )
            : t(
                line.status === 'cancelled'
                  ? 'cancelled.times'
                  : 'scheduledFor',
                {
                  times: format.timeRange(startAt, line.endAt),
                },
              )}
        </Txt>
        <LineBadges line={line} forReview={forReview} />
        {!paid && <Badge tone="warn" label={t('afterLock.badge')} />}
        {since && (
          <Txt variant="caption" tone="warn">
            {since}
          </Txt>
        )}
        {!!reason && (
          <Txt variant="caption" tone="muted" numberOfLines={2}>
            {t('hrSaid', { reason })}
          </Txt>
        )}
        {forReview && line.needsReview && (
          <Badge tone="warn" label={t('review.title')} />
        )}
        {line.claims.map(claim => (
          <Stack key={claim.id} gap="sm" style={styles.claim}>
            <Divider />
            <ClaimStory claim={claim} />
          </Stack>
        ))}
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
  claim: { marginTop: space.xs },
  pin: { position: 'absolute', top: space.xs, right: space.xs },
});
