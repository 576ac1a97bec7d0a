import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { DutyShift } from '../../services/duty/dutyStore';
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
      return t('header.offDuty');
    }
    const timeIn = format.time(shift.clockInAt);
    return shift.closedAt
      ? t('header.inOut', { timeIn, timeOut: format.time(shift.closedAt) })
      : t('header.in', { time: timeIn });
  }

  return (
    <Row style={styles.header}>
      <ProfileButton dot={dotOf(tracking)} />
      <Stack grow style={styles.words}>
        <Txt variant="label" role="heading" aria-level={1} {...oneLine}>
          {format.day(now)}
        </Txt>
        <Txt variant="caption" tone="muted" {...oneLine}>
          {times()}
        </Txt>
      </Stack>
      <UnsentPill />
    </Row>
  );
}

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

const useStyles = themedStyles(colors => ({
  header: {
    height: DUTY_HEADER_HEIGHT - space.sm,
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
