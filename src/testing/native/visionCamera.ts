import { randomBytes } from 'node:crypto';
import { useCallback, useEffect, useState } from 'react';
import { fakePhone } from './fakePhone';
import { PERMISSIONS, request } from './permissions';

/** Eight grey pixels square. */
const GREY_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAABP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AW//Z',
  'base64',
);

/** Starts afresh with each launch of the app. */
export const fakeCamera = {
  /** As when another app holds the camera. */
  busy: false,
  opened: [] as string[],
  /** A noisy night shot: this many bytes a pixel at full quality. */
  bytesPerPixel: 0.01,
};

export const CommonResolutions = { HD_4_3: { width: 768, height: 1024 } };

const imageOf = (width: number, height: number) => ({
  width,
  height,
  resizeAsync: async (toWidth: number, toHeight: number) =>
    imageOf(toWidth, toHeight),
  async toEncodedImageDataAsync(_format: 'jpg', quality: number) {
    const bytes = (width * height * fakeCamera.bytesPerPixel * quality) / 100;
    // Decoders ignore what follows the end marker; it makes each photo new.
    const jpeg = Buffer.concat([GREY_JPEG, randomBytes(Math.round(bytes))]);
    return { buffer: new Uint8Array(jpeg).buffer };
  },
});

const photoOutput = {
  capturePhoto: async () => ({
    // A phone may give far more than the resolution asked for.
    toImageAsync: async () => imageOf(3024, 4032),
    dispose() {},
  }),
};

export const usePhotoOutput = () => photoOutput;

export function useCameraPermission() {
  const [grant, setGrant] = useState(fakePhone.permissions.camera);
  const requestPermission = useCallback(async () => {
    const answer = await request(PERMISSIONS.IOS.CAMERA);
    setGrant(answer);
    return answer === 'granted';
  }, []);
  return { hasPermission: grant === 'granted', requestPermission };
}

interface CameraProps {
  device: string;
  onStarted: () => void;
  onError: (error: Error) => void;
}

export function Camera(props: CameraProps) {
  const [{ device, onStarted, onError }] = useState(props);
  useEffect(() => {
    fakeCamera.opened.push(device);
    if (fakeCamera.busy) {
      onError(new Error('Camera in use'));
    } else {
      onStarted();
    }
  }, [device, onStarted, onError]);
  return null;
}
