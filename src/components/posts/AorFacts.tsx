import type { Aor } from '@guard/core/geofence/aor';
import { areaM2, centerOf, spanM } from '@guard/core/geofence/extent';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { iconSize, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Stack } from '../layout/Stack';
import { areaText, distanceText } from '../maps/scene/distanceText';
import { Txt } from '../text/Txt';
import { ValueRow } from '../text/ValueRow';

/** Where the shape lies and how large it is, which the grid alone does not show. */
export function AorFacts({ aor }: { aor: Aor }) {
  const { t } = useTranslation('posts');
  const { colors } = useTheme();
  const { lat, lng } = centerOf(aor);
  const center = [lat, lng].map(degrees => degrees.toFixed(5));
  const link = `https://www.google.com/maps/search/?api=1&query=${center.join('%2C')}`;
  return (
    <Stack gap="xs">
      <ValueRow label={t('centre')} value={center.join(', ')} />
      <ValueRow
        label={t('size')}
        value={t('sizeOf', {
          span: distanceText(spanM(aor)),
          area: areaText(areaM2(aor)),
        })}
      />
      <Tappable
        role="link"
        onPress={() => Linking.openURL(link)}
        style={styles.link}
      >
        <Txt variant="label" tone="good">
          {t('openInMaps')}
        </Txt>
        <ExternalLink
          size={iconSize.small}
          color={colors.good.text}
          aria-hidden
        />
      </Tappable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
  },
});
