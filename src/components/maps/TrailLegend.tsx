import type { Verdict } from '@guard/core/geofence/aor';
import { useTranslation } from 'react-i18next';
import { Row } from '../layout/Stack';
import { Txt } from '../text/Txt';
import type { MapPing } from './scene/mapContent';
import { StateGlyph } from './scene/StateGlyph';

/** The trail's marks have the same shapes as these states. */
const GLYPHS = {
  inside: 'on_post',
  outside: 'outside',
  unknown: 'not_clocked_in',
} as const;
const VERDICTS: Verdict[] = ['inside', 'outside', 'unknown'];

export function TrailLegend({ trail }: { trail: readonly MapPing[] }) {
  const { t } = useTranslation('maps');
  return (
    <Row wrap gap="md">
      {VERDICTS.map(verdict => (
        <Row key={verdict} gap="xs">
          <StateGlyph state={GLYPHS[verdict]} size={12} />
          <Txt variant="caption" tone="muted">
            {t(`pings.${verdict}`, {
              total: trail.filter(point => point.verdict === verdict).length,
            })}
          </Txt>
        </Row>
      ))}
    </Row>
  );
}
