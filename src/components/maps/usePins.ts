import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { plainWords } from '../../i18n/i18n';
import { isInView, projector, type Viewport } from './scene/camera';
import { clusterMarkers, clusterStep, lonePin } from './scene/clusters';
import type { MapMarker } from './scene/mapContent';

/** Further out, captions would hide one another. */
const CAPTIONS_FROM_ZOOM = 16.5;

/** The pins in view. */
export function usePins(
  markers: readonly MapMarker[] | undefined,
  clustered: boolean,
  viewport: Viewport,
) {
  const { t } = useTranslation('maps');
  const clusterZoom = clustered ? clusterStep(viewport.zoom) : null;

  const pins = useMemo(() => {
    if (!markers || clusterZoom === null) {
      return markers?.map(lonePin) ?? [];
    }
    const names = t('state', { returnObjects: true });
    const guards = t('guards');
    return clusterMarkers(
      markers,
      clusterZoom,
      (state, tally) =>
        `${names[state] ?? plainWords(state)}: ${tally} ${guards}`,
    );
  }, [markers, clusterZoom, t]);

  return useMemo(() => {
    const project = projector(viewport);
    const isClose = viewport.zoom >= CAPTIONS_FROM_ZOOM;
    return pins
      .filter(pin => isInView(project(pin.position), viewport))
      .map(pin =>
        isClose || pin.selected ? pin : { ...pin, caption: undefined },
      );
  }, [pins, viewport]);
}
