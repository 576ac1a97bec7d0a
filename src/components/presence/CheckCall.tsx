import { answerDueAt } from '@guard/core/judge/presence';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../../hooks/useFormat';
import type { UnansweredCheck } from '../../services/presence/presenceChecks';
import { iconSize, radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { PillButton } from '../buttons/PillButton';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

function useCall(check: UnansweredCheck) {
  const { t } = useTranslation('presence');
  const navigation = useNavigation();
  const time = useFormat().time(answerDueAt(check));
  const stage = check.waited === 'too long' ? 'missed' : 'due';
  const { shiftId } = check;
  return {
    title: t(`${stage}.title`),
    message: t(`${stage}.message`, { time }),
    color: useTheme().colors.warn.text,
    answer: {
      label: t('answer'),
      onPress: () =>
        navigation.navigate('BiometricCheck', { shiftId, kind: 'presence' }),
    },
  };
}

/** Home's call to answer a presence check. */
export function CheckCard({ check }: { check: UnansweredCheck }) {
  const styles = useStyles();
  const { title, message, color, answer } = useCall(check);
  return (
    <Stack gap="sm" style={styles.card}>
      <Row role="alert">
        <BellRing size={iconSize.large} color={color} aria-hidden />
        <Txt variant="title" tone="warn" style={styles.title}>
          {title}
        </Txt>
      </Row>
      <Txt>{message}</Txt>
      <PillButton {...answer} style={styles.answer} />
    </Stack>
  );
}

/** The same, beneath any other screen. */
export function CheckBar({ check }: { check: UnansweredCheck }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.sm;
  const { title, color, answer } = useCall(check);
  return (
    <Row style={[styles.bar, { paddingBottom }]}>
      <BellRing size={iconSize.medium} color={color} aria-hidden />
      <Txt role="alert" variant="label" tone="warn" style={styles.title}>
        {title}
      </Txt>
      <PillButton {...answer} />
    </Row>
  );
}

const useStyles = themedStyles(({ warn }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: warn.fill,
    backgroundColor: warn.tint,
  },
  bar: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 2,
    borderColor: warn.fill,
    backgroundColor: warn.tint,
  },
  title: { flex: 1 },
  answer: { minHeight: 56, marginTop: space.xs },
}));
