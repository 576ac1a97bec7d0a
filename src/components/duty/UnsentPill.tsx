import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { outboxStore } from '../../services/outbox/outbox';
import { iconSize, radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Txt } from '../text/Txt';

export function UnsentPill() {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { pingCount, events, rejected, stalled } = useObservable(outboxStore);
  const unsent = pingCount + events.length;
  // Every ping passes through the queue; one on its way is no news.
  const waiting = stalled || events.length > 0 || pingCount > 2;
  if (!waiting && rejected.length === 0) {
    return null;
  }

  const tone = rejected.length > 0 ? 'bad' : 'warn';
  const Icon = tone === 'bad' ? CircleAlert : CloudUpload;
  const label =
    tone === 'bad'
      ? t('pill.rejected', { count: rejected.length })
      : t('pill.unsent', { count: unsent });
  return (
    <Tappable
      aria-label={label}
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.pill, { backgroundColor: colors[tone].tint }]}
    >
      <Icon size={iconSize.medium} color={colors[tone].text} aria-hidden />
      <Txt variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
});
