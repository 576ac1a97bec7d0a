import { ESCALATE_AFTER_MIN, type RingingFlag } from '@guard/core/schemas/flag';
import BellRing from 'lucide-react-native/icons/bell-ring';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../hooks/useObservable';
import { flagsApi } from '../../redux/endpoints/flags';
import { failureText } from '../../services/api/failureText';
import { alarm } from '../../services/watch/alarm';
import { hush } from '../../services/watch/ringer';
import { checkFlagsNow } from '../../services/watch/watch';
import { iconSize, radius, space, TOUCH_TARGET } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { PillButton } from '../buttons/PillButton';
import { Tappable } from '../buttons/Tappable';
import { Row } from '../layout/Stack';
import { Txt } from '../text/Txt';

interface Props {
  /** Newest first, and at least one. */
  flags: RingingFlag[];
  insets: EdgeInsets;
  onOpen?: (flagId: string) => void;
}

export function AlarmBand({ flags, insets, onOpen }: Props) {
  const { t } = useTranslation(['watch', 'flags']);
  const styles = useStyles();
  const isMuted = useObservable(alarm.obstacle) === 'sound';
  const [change, { error, isLoading }] = flagsApi.useChangeFlagsMutation();
  // The oldest, so that a new one never slips under a finger on its way to Acknowledge.
  const flag = flags.at(-1)!;

  async function acknowledge(seen: RingingFlag[]) {
    const ids = seen.map(({ id }) => id);
    hush(ids);
    await change({ ids, state: 'acknowledged' });
    checkFlagsNow();
  }

  const words = <Words flag={flag} others={flags.length - 1} />;
  const safeArea = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <View style={styles.band}>
      <Row wrap style={[styles.content, safeArea]}>
        {onOpen ? (
          <Tappable onPress={() => onOpen(flag.id)} style={styles.words}>
            {words}
          </Tappable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        <Row wrap style={styles.actions}>
          {isMuted && (
            <PillButton
              variant="secondary"
              icon={VolumeX}
              label={t('obstacle.sound')}
              onPress={alarm.allow}
              style={styles.action}
            />
          )}
          {flags.length > 1 && (
            <PillButton
              variant="quiet"
              label={t('acknowledgeAll')}
              onPress={() => acknowledge(flags)}
              style={styles.action}
            />
          )}
          <PillButton
            label={t('flags:moveTo.acknowledged')}
            spokenLabel={t('acknowledge')}
            busy={isLoading}
            onPress={() => acknowledge([flag])}
            style={styles.action}
          />
        </Row>
        {!!error && (
          <Txt variant="caption" tone="bad" style={styles.failure}>
            {t('notAcknowledged', { why: failureText(error) })}
          </Txt>
        )}
      </Row>
    </View>
  );
}

function Words({ flag, others }: { flag: RingingFlag; others: number }) {
  const { t } = useTranslation(['watch', 'flags']);
  const styles = useStyles();
  const { onFill } = useTheme().colors.bad;
  const kind = t(`flags:kind.${flag.kind}`);
  return (
    <>
      <View role="img" aria-label={t('alarm')} style={styles.disc}>
        <BellRing size={iconSize.large} color={onFill} aria-hidden />
      </View>
      <View style={styles.lines}>
        <Txt variant="heading" tone="bad">
          {others > 0 ? t('andMore', { kind, number: others }) : kind}
        </Txt>
        <Txt>{[flag.memberName, flag.postName].join(' · ')}</Txt>
        {flag.why === 'unanswered' && (
          <Txt variant="caption" tone="muted">
            {t('unanswered', { minutes: ESCALATE_AFTER_MIN })}
          </Txt>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    backgroundColor: colors.bad.tint,
    borderBottomWidth: 3,
    borderColor: colors.bad.fill,
  },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    // Beside the buttons it takes the spare room. Beneath it, they do.
    flexGrow: 1000,
    flexShrink: 1,
    flexBasis: 280,
    minHeight: TOUCH_TARGET,
    gap: space.md,
    borderRadius: radius.card,
  },
  disc: {
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.bad.fill,
  },
  lines: { flex: 1 },
  actions: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1 },
  failure: { width: '100%' },
}));
