import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { Camera } from 'react-native-maps';

/** What Google's map is showing, and which markers it was asked to draw. */
export const fakeMap = {
  camera: undefined as Camera | undefined,
  markersDrawn: [] as (string | undefined)[],
};

export const PROVIDER_GOOGLE = 'google';

export default function MapView({
  ref,
  ...props
}: {
  ref: Ref<unknown>;
  initialCamera: Camera;
}) {
  fakeMap.camera ??= props.initialCamera;
  useImperativeHandle(ref, () => ({
    animateCamera(camera: Camera) {
      fakeMap.camera = camera;
    },
    getCamera: async () => fakeMap.camera,
  }));
  return <View {...props} testID="google-map" />;
}

export function Marker(props: { accessibilityLabel?: string }) {
  fakeMap.markersDrawn.push(props.accessibilityLabel);
  return <View {...props} testID="google-marker" />;
}

const overlay = (testID: string) => (props: object) => (
  <View {...props} testID={testID} />
);

export const Circle = overlay('google-circle');
export const Polygon = overlay('google-polygon');
export const Polyline = overlay('google-polyline');
