import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { isOpen } from '../../services/duty/dutyShift';
import type { DutyShift } from '../../services/duty/dutyStore';
import { eventDue } from '../../services/duty/nextStep';
import type { Tracking } from '../../services/tracking/tracker';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { ProfileButton } from '../headers/ProfileButton';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { UnsentPill } from './UnsentPill';

export const DUTY_HEADER_HEIGHT = 64;

interface Props {
  shift: DutyShift | undefined;
  tracking: Tracking | null;
  now: number;
}

function dotOf(tracking: Tracking | null) {
  if (!tracking) {
    return 'neutral';
  }
  return tracking.outside ? 'bad' : tracking.trouble ? 'warn' : 'good';
}

export function DutyHeader({ shift, tracking, now }: Props) {
  const { t } = useTranslation('duty');
  const format = useFormat();
  const styles = useStyles();

  function times() {
    if (!shift?.clockInAt) {
      const isMoving = shift?.afterMove && eventDue(shift, now);
      return t(isMoving ? 'header.moving' : 'header.offDuty');
    }
    const timeIn = format.time(shift.clockInAt);
    if (shift.closedAt && shift.closedBy === 'clock_out') {
      return t('header.inOut', {
        timeIn,
        timeOut: format.time(shift.closedAt),
      });
    }
    return t(isOpen(shift, now) ? 'header.in' : 'header.closed', {
      time: timeIn,
    });
  }

  return (
    <Row gap="xs" style={styles.header}>
      <ProfileButton dot={dotOf(tracking)} />
      <Stack grow style={styles.words}>
        <Txt
          variant="label"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.2}
        >
          {format.day(now)}
        </Txt>
        <Txt variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
          {times()}
        </Txt>
      </Stack>
      <UnsentPill />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    minHeight: DUTY_HEADER_HEIGHT - space.sm,
    marginTop: space.sm,
    marginHorizontal: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  words: { gap: 0 },
}));
