import type { LatLng } from '@guard/core/geofence/aor';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-maps';
import { stateRank } from '../scene/guardStates';
import { OWN_DOT } from '../scene/mapColors';
import { MapDot } from '../scene/MapDot';
import { MapLabel } from '../scene/MapLabel';
import { PinFace } from '../scene/PinFace';
import type { PinProps, SurfaceProps } from '../scene/surface';
import { toCoordinate, toPosition } from './coordinates';
import { GoogleAreas, GooglePings, GoogleTrail } from './GoogleShapes';
import { StillMarker } from './StillMarker';

const TOP_LAYER = 10;
const BENEATH_PIN = { x: 0.5, y: -1 };

export function GoogleContent(props: SurfaceProps) {
  const { viewport, areas, trail, pings, ownFix, pins, handles } = props;
  const { t } = useTranslation('maps');
  return (
    <>
      {areas && <GoogleAreas areas={areas} pins={pins} viewport={viewport} />}
      {pings && <GooglePings pings={pings} viewport={viewport} />}
      {trail && <GoogleTrail trail={trail} viewport={viewport} />}
      {pins.map(({ position, members: _, ...pin }) => (
        <GooglePin
          key={pin.id}
          {...pin}
          {...position}
          onPress={props.onPinPress}
        />
      ))}
      {ownFix && (
        <>
          <Circle
            center={toCoordinate(ownFix)}
            radius={Math.max(ownFix.accuracyM, 0)}
            fillColor={OWN_DOT.ring}
            strokeColor={OWN_DOT.fill}
          />
          <StillMarker
            position={ownFix}
            look="own"
            zIndex={TOP_LAYER}
            accessibilityLabel={t('ownPosition')}
          >
            <MapDot kind="own" />
          </StillMarker>
        </>
      )}
      {handles?.map(({ id, position, label }) => (
        <StillMarker
          key={id}
          position={position}
          look="handle"
          zIndex={TOP_LAYER}
          accessibilityLabel={label}
          draggable
          // Moving a marker while Google drags it would fight the finger.
          onDragEnd={({ nativeEvent }) =>
            props.onHandleMove?.(id, toPosition(nativeEvent.coordinate), true)
          }
        >
          <MapDot kind="handle" />
        </StillMarker>
      ))}
    </>
  );
}

const GooglePin = memo(function (pin: PinProps & LatLng) {
  return (
    <>
      <StillMarker
        position={pin}
        look={`${pin.state} ${pin.tally} ${pin.selected}`}
        zIndex={TOP_LAYER - 1 - stateRank(pin.state)}
        accessibilityLabel={pin.label}
        onPress={() => pin.onPress?.(pin.id)}
      >
        <PinFace state={pin.state} tally={pin.tally} selected={pin.selected} />
      </StillMarker>
      {pin.caption && (
        <StillMarker position={pin} look={pin.caption} anchor={BENEATH_PIN}>
          <MapLabel text={pin.caption} />
        </StillMarker>
      )}
    </>
  );
});
