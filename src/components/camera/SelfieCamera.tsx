import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraPermission,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import { useObservable } from '../../hooks/useObservable';
import { useStableCallback } from '../../hooks/useStableCallback';
import { toBase64 } from '../../services/base64';
import { inForeground } from '../../services/device/appState';
import { fitJpeg, selfieSize, type SelfieCameraProps } from './selfie';
import { Viewfinder } from './Viewfinder';

/** Redrawing turns the pixels upright and drops the EXIF. Nothing touches the disk. */
async function takeSelfie(output: CameraPhotoOutput) {
  const photo = await output.capturePhoto(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  const { width, height } = selfieSize(image.width, image.height);
  const small = await image.resizeAsync(width, height);
  return fitJpeg(async quality =>
    toBase64((await small.toEncodedImageDataAsync('jpg', quality)).buffer),
  );
}

/** The live front camera, with no way to a gallery. It fills its parent. */
export function SelfieCamera({ onCaptured, onError }: SelfieCameraProps) {
  const { hasPermission, requestPermission } = useCameraPermission();
  const isActive = useObservable(inForeground);
  const [running, setRunning] = useState(false);
  const fail = useStableCallback(onError);
  const output = usePhotoOutput({
    // The defaults are 12 megapixels, and HEIC on iOS.
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });

  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        granted => granted || fail('denied'),
        () => fail('denied'),
      );
    }
  }, [hasPermission, requestPermission, fail]);

  return (
    <Viewfinder
      ready={running}
      capture={() => takeSelfie(output)}
      onCaptured={onCaptured}
      onError={fail}
    >
      {hasPermission && (
        <Camera
          device="front"
          isActive={isActive}
          outputs={[output]}
          // Android's default surface ignores the frame's rounded corners.
          implementationMode="compatible"
          onStarted={() => setRunning(true)}
          onStopped={() => setRunning(false)}
          onError={() => fail('unavailable')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Viewfinder>
  );
}
