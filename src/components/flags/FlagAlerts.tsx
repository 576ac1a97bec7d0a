import { SILENCE_MS } from '@guard/core/judge/limits';
import type { Flag } from '@guard/core/schemas/flag';
import { SECOND } from '@guard/core/time/units';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from '../../hooks/useObservable';
import { trustedNow } from '../../services/clock/trustedTime';
import { flagNews } from '../../services/watch/flagNews';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Tappable } from '../buttons/Tappable';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { flagLook } from './flagKinds';

const SHOWN_FOR = 10 * SECOND;

interface Props {
  onOpen: (flagId: string) => void;
}

/** Shows, for a moment and over any screen, a new flag that does not ring. */
export function FlagAlerts({ onOpen }: Props) {
  const raised = useObservable(flagNews, news => news?.raised);
  const [dismissed, setDismissed] = useState(raised);

  useEffect(() => {
    const timer = setTimeout(() => setDismissed(raised), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [raised]);

  const flag =
    raised?.find(each => flagLook(each.kind).tone === 'bad') ?? raised?.[0];
  if (!raised || !flag || raised === dismissed) {
    return null;
  }
  return (
    <Alert
      key={flag.id}
      flag={flag}
      hasCompany={raised.length > 1}
      onDismiss={() => setDismissed(raised)}
      onOpen={() => {
        setDismissed(raised);
        onOpen(flag.id);
      }}
    />
  );
}

function Alert(props: {
  flag: Flag;
  hasCompany: boolean;
  onOpen: () => void;
  onDismiss: () => void;
}) {
  const { kind, memberName, postName, openedAt } = props.flag;
  const { t } = useTranslation('flags');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { icon: Icon, tone } = flagLook(kind);
  const { tint, fill, text } = useTheme().colors[tone];
  const title = t(props.hasCompany ? 'alertWithOthers' : 'alert', {
    kind: t(`kind.${kind}`),
  });
  const who = `${memberName} · ${postName}`;

  useEffect(() => {
    if (trustedNow() - Date.parse(openedAt) < SILENCE_MS) {
      Vibration.vibrate();
    }
    AccessibilityInfo.announceForAccessibility(`${title}. ${who}`);
  }, [title, who, openedAt]);

  return (
    <View style={[styles.layer, { top: top + space.sm }]}>
      <View
        role="alert"
        style={[styles.alert, { backgroundColor: tint, borderColor: fill }]}
      >
        <Tappable onPress={props.onOpen} style={styles.body}>
          <Icon size={iconSize.large} color={text} aria-hidden />
          <Stack grow gap="xs">
            <Txt variant="label" tone={tone}>
              {title}
            </Txt>
            <Txt>{who}</Txt>
          </Stack>
        </Tappable>
        <IconButton icon={X} label={t('dismiss')} onPress={props.onDismiss} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  layer: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.card,
    borderWidth: 1.5,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
}));
