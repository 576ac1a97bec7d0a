import type { LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { CallButton } from '../buttons/CallButton';
import { IconButton } from '../buttons/IconButton';
import { ShiftClaims } from '../claims/ShiftClaims';
import { LatestFace } from '../faces/ShiftFaces';
import { FailureNotice } from '../feedback/FailureNotice';
import { Avatar } from '../headers/Avatar';
import { Row, Stack } from '../layout/Stack';
import { distanceText } from '../maps/scene/distanceText';
import { stateTone } from '../maps/scene/guardStates';
import { StateGlyph } from '../maps/scene/StateGlyph';
import { TrailLegend } from '../maps/TrailLegend';
import { GuardPresence } from '../presence/GuardPresence';
import { Txt, type TxtProps } from '../text/Txt';
import { ValueRow } from '../text/ValueRow';
import { BreachHistory } from './BreachHistory';
import { DutyActions } from './DutyActions';
import {
  isBeforeStart,
  isOnTheWay,
  isOwed,
  isPastEnd,
  useLastTurningPoint,
  vouchingAt,
} from './orders';
import { useGuardStatus } from './useGuardStatus';
import type { GuardTrail } from './useGuardTrail';
import { mayBeAway, weakPingOf } from './weakPing';
import { WhySilent } from './WhySilent';

/** A phone this low is likely to go silent before the shift ends. */
const LOW_BATTERY_PCT = 20;

export interface GuardDetailsProps {
  guard: LiveGuard;
  post: Post;
  trail: GuardTrail;
  onClose: () => void;
}

export function GuardDetails({
  guard,
  post,
  trail,
  onClose,
}: GuardDetailsProps) {
  const { t } = useTranslation(['live', 'common']);
  const styles = useStyles();
  const format = useFormat();
  const canCommand = useCanCommand();
  return (
    <Stack role="region" aria-label={guard.fullName} style={styles.details}>
      <Row gap="md">
        <Avatar
          name={guard.fullName}
          size={44}
          dot={mayBeAway(guard) ? 'warn' : stateTone(guard.state)}
        />
        <View style={styles.fill}>
          <Txt variant="heading" role="heading" aria-level={2}>
            {guard.fullName}
          </Txt>
          <Txt variant="caption" tone="muted">
            {post.name}
          </Txt>
        </View>
        <IconButton icon={X} label={t('common:close')} onPress={onClose} />
      </Row>
      <Status guard={guard} post={post} />
      {guard.clockInAt && <Readings guard={guard} />}
      <CallButton memberId={guard.memberId} />
      {canCommand && <DutyActions guard={guard} post={post} />}
      <ShiftClaims shiftId={guard.shiftId} />
      <ValueRow
        label={t('shift')}
        value={format.timeRange(guard.startAt, guard.endAt)}
      />
      {guard.clockInAt && (
        <ValueRow label={t('clockedIn')} value={format.time(guard.clockInAt)} />
      )}
      <LatestFace key={guard.clockInAt} shift={guard} />
      {trail.points && <TrailLegend trail={trail.points} />}
      <FailureNotice
        error={!trail.points && trail.error}
        onRetry={trail.refetch}
      />
      {guard.clockInAt && <GuardPresence key={guard.shiftId} guard={guard} />}
      <BreachHistory memberId={guard.memberId} />
    </Stack>
  );
}

/** What the guard's state means for their pay. */
function remarksOn(guard: LiveGuard, now: number) {
  if (vouchingAt(guard, now)) {
    return ['vouchedMeans'] as const;
  }
  const isOutside = guard.state === 'outside';
  if (isOutside && isBeforeStart(guard, now)) {
    return ['beforeStartMeans'] as const;
  }
  if (isPastEnd(guard, now) || (isOutside && !isOwed(guard, now))) {
    return ['pastEndMeans'] as const;
  }
  const weak = weakPingOf(guard);
  return [
    isOnTheWay(guard, now) && 'onTheWayMeans',
    guard.inBreach ? 'inBreach' : isOutside && 'inGrace',
    isOutside && weak?.proximity === 'near' && 'nearFix',
    guard.state === 'on_post' &&
      !!weak &&
      (mayBeAway(guard) ? 'farFix' : 'weakFix'),
  ] as const;
}

function Status({ guard, post }: Pick<GuardDetailsProps, 'guard' | 'post'>) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const { text, tone, evidence } = useGuardStatus(guard, post);
  const now = useLastTurningPoint(guard);
  const { tint } = useTheme().colors[tone];
  const remark = remarksOn(guard, now)
    .flatMap(key => (key ? t(key) : []))
    .join(' ');
  return (
    <Row gap="md" style={[styles.tile, { backgroundColor: tint }]}>
      <StateGlyph state={guard.state} doubted={mayBeAway(guard)} size={20} />
      <View style={styles.fill}>
        <Txt variant="label" tone={tone}>
          {text}
        </Txt>
        {!!evidence && <Txt variant="caption">{evidence}</Txt>}
        {!!remark && <Txt variant="caption">{remark}</Txt>}
        {guard.state === 'stale' && <WhySilent shiftId={guard.shiftId} />}
      </View>
    </Row>
  );
}

function Readings({ guard }: { guard: LiveGuard }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  // Until the first ping, the clock-in is the last thing heard.
  const heard = guard.lastPing ?? guard.position;
  const battery = guard.lastPing?.batteryPct ?? null;

  const reading = (name: string, value: string, tone?: TxtProps['tone']) => (
    <View accessible style={[styles.tile, styles.reading]}>
      <Txt variant="caption" tone="muted">
        {name}
      </Txt>
      <Txt variant="label" tone={tone}>
        {value}
      </Txt>
    </View>
  );

  return (
    heard && (
      <Row wrap style={styles.readings}>
        {reading(
          t('lastPing'),
          `${format.time(heard.at)} · ${format.ago(heard.at, now)}`,
        )}
        {reading(
          t('accuracy'),
          heard.accuracyM > 0
            ? `±${distanceText(heard.accuracyM)}`
            : t('unknown'),
          guard.lastPing?.verdict === 'unknown' ? 'warn' : 'plain',
        )}
        {battery === null
          ? reading(t('battery'), t('unknown'))
          : reading(
              t('battery'),
              `${battery}%`,
              battery <= LOW_BATTERY_PCT ? 'bad' : 'plain',
            )}
      </Row>
    )
  );
}

const useStyles = themedStyles(colors => ({
  details: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  fill: { flex: 1 },
  tile: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  readings: { alignItems: 'stretch' },
  reading: { flexGrow: 1 },
}));
