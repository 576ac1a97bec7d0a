import { SECOND } from '@guard/core/time/units';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../../../hooks/useObservable';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useTheme } from '../../../themes/theme';
import { Badge } from '../../text/Badge';
import type { SurfaceProps } from '../scene/surface';
import {
  borrowMap,
  isKeyRefused,
  returnMap,
  type BrowserMap,
} from './browserMaps';
import { nightStyle } from './nightStyle';

const RETRY_AFTER = 30 * SECOND;
const ZOOM_CHECK_INTERVAL = SECOND / 2;

/** Google's map in a browser, following the viewport. It shows once it has tiles. */
export function GoogleBackdrop(props: SurfaceProps) {
  const { t } = useTranslation('maps');
  const borrowed = useBorrowedMap(props);
  return useObservable(isKeyRefused) ? (
    <View style={[styles.note, { top: props.insets.top }]}>
      <Badge tone="warn" label={t('keyRefused')} />
    </View>
  ) : (
    borrowed && <Backdrop {...props} borrowed={borrowed} />
  );
}

function useBorrowedMap({ viewport }: SurfaceProps) {
  const [firstCamera] = useState(viewport);
  const [borrowed, setBorrowed] = useState<BrowserMap>();
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const loan = borrowMap(firstCamera).catch(
      () => void setTimeout(() => setAttempt(attempt + 1), RETRY_AFTER),
    );
    void loan.then(setBorrowed);
    return () => void loan.then(map => map && returnMap(map));
  }, [firstCamera, attempt]);
  return borrowed;
}

function Backdrop(props: SurfaceProps & { borrowed: BrowserMap }) {
  const { borrowed, satellite, onTiles } = props;
  const { center, zoom } = props.viewport;
  const { map, element } = borrowed;
  const frame = useRef<HTMLDivElement>(null);
  const isNight = useTheme().name === 'dark' && !satellite;
  const hasTiles = useObservable(borrowed.hasTiles);

  useLayoutEffect(() => frame.current?.append(element), [element]);
  useLayoutEffect(() => {
    map.moveCamera({ center, zoom });
  }, [map, center, zoom]);
  useLayoutEffect(() => {
    map.setOptions({
      mapTypeId: satellite ? 'hybrid' : 'roadmap',
      styles: isNight ? nightStyle : [],
    });
  }, [map, satellite, isNight]);
  useLayoutEffect(() => {
    onTiles(hasTiles);
    return () => onTiles(false);
  }, [hasTiles, onTiles]);

  // Google zooms no closer than its photographs go, and the shapes must stay true to them.
  const stopAtClosest = useStableCallback(() => {
    const closest = map.getZoom() ?? zoom;
    if (closest < zoom - 0.01) {
      props.onCameraChange({ center, zoom: closest });
    }
  });
  useEffect(() => {
    if (satellite && hasTiles) {
      const timer = setInterval(stopAtClosest, ZOOM_CHECK_INTERVAL);
      return () => clearInterval(timer);
    }
  }, [satellite, hasTiles, zoom, stopAtClosest]);

  return <div ref={frame} className="map-backdrop" inert={!hasTiles} />;
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    right: 0,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
