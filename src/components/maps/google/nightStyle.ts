import type { MapStyleElement } from 'react-native-maps';

const paint = (color: string) => [{ color }];

/** Quiet greys, so that the only colour on the map is a guard's state. */
export const nightStyle: MapStyleElement[] = [
  { elementType: 'geometry', stylers: paint('#151918') },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: paint('#9AA09E') },
  { elementType: 'labels.text.stroke', stylers: paint('#0E1211') },
  {
    featureType: 'landscape.man_made',
    elementType: 'geometry.stroke',
    stylers: paint('#3A413F'),
  },
  { featureType: 'road', elementType: 'geometry', stylers: paint('#2B312F') },
  { featureType: 'water', elementType: 'geometry', stylers: paint('#070B10') },
];
