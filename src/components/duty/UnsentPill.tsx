import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useObservable } from '../../hooks/useObservable';
import { outboxStore } from '../../services/outbox/outbox';
import { iconSize, radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Txt } from '../text/Txt';

/** On a narrower screen, a word beside the count would crowd out the header's times. */
const WORDS_FIT_FROM = 380;

const LOOKS = {
  unsent: { tone: 'warn', Icon: CloudUpload },
  rejected: { tone: 'bad', Icon: CircleAlert },
} as const;

export function UnsentPill() {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { pingCount, events, rejected, hasBacklog } =
    useObservable(outboxStore);
  const counts = {
    unsent: hasBacklog ? pingCount + events.length : 0,
    rejected: rejected.length,
  };
  const parts = (['unsent', 'rejected'] as const).flatMap(name => {
    const count = counts[name];
    return count
      ? { ...LOOKS[name], count, label: t(`pill.${name}`, { count }) }
      : [];
  });
  if (!parts[0]) {
    return null;
  }

  const hasRoom = parts.length === 1 && width >= WORDS_FIT_FROM;
  return (
    <Tappable
      aria-label={parts.map(part => part.label).join(', ')}
      onPress={() => navigation.navigate('Outbox')}
      style={[styles.pill, { backgroundColor: colors[parts[0].tone].tint }]}
    >
      {parts.map(({ tone, Icon, count, label }) => (
        <Fragment key={tone}>
          <Icon size={iconSize.medium} color={colors[tone].text} aria-hidden />
          <Txt variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
            {hasRoom ? label : count}
          </Txt>
        </Fragment>
      ))}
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
