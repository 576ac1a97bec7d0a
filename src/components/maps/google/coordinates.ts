import type { LatLng } from '@guard/core/geofence/aor';
import type { LatLng as Coordinate } from 'react-native-maps';

export const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({
  latitude: lat,
  longitude: lng,
});

export const toPosition = ({ latitude, longitude }: Coordinate): LatLng => ({
  lat: latitude,
  lng: longitude,
});
