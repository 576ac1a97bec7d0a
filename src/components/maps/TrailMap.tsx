import type { Aor } from '@guard/core/geofence/aor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '../../themes/metrics';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { AorMap } from './AorMap';
import type { MapMarker, MapPing } from './scene/mapContent';
import { TrailLegend } from './TrailLegend';

interface Props {
  aor: Aor;
  trail: readonly MapPing[];
  markers?: readonly MapMarker[];
  style?: StyleProp<ViewStyle>;
}

/** An AOR and the pings around it, with a legend. */
export function TrailMap({ aor, trail, markers, style }: Props) {
  const { t } = useTranslation('maps');
  return (
    <Stack gap="sm">
      <AorMap
        label={t('trail')}
        areas={[{ id: 'aor', aor }]}
        trail={trail}
        markers={markers}
        style={[styles.map, style]}
      />
      {trail.length > 0 ? (
        <TrailLegend trail={trail} />
      ) : (
        <Txt variant="caption" tone="muted">
          {t('noPings')}
        </Txt>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  map: { height: 300, borderRadius: radius.card },
});
