import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { useStableCallback } from '../../hooks/useStableCallback';
import {
  isSimulated,
  simulatedPhone,
} from '../../services/device/simulatedPhone';
import { drawSamplePortrait } from '../simulator/samplePortrait';
import { fitJpeg, selfieSize, type SelfieCameraProps } from './selfie';
import { Viewfinder } from './Viewfinder';

const jpegOf = (canvas: HTMLCanvasElement) =>
  fitJpeg(async quality =>
    canvas.toDataURL('image/jpeg', quality / 100).replace(/^.*,/, ''),
  );

function frameOf(video: HTMLVideoElement) {
  const canvas = Object.assign(
    document.createElement('canvas'),
    selfieSize(video.videoWidth, video.videoHeight),
  );
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas;
}

const stop = (stream: MediaStream) =>
  stream.getTracks().forEach(track => track.stop());

export function SelfieCamera(props: SelfieCameraProps) {
  const { webcam } = useObservable(simulatedPhone);
  return isSimulated() && !webcam ? (
    <SampleCamera {...props} />
  ) : (
    <Webcam {...props} />
  );
}

function Webcam({ onCaptured, onError }: SelfieCameraProps) {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [playing, setPlaying] = useState(false);
  const fail = useStableCallback(onError);

  useEffect(() => {
    if (!video) {
      return;
    }
    // Async, so that a page with no `mediaDevices` (plain http) rejects too.
    const opening = (async () =>
      navigator.mediaDevices.getUserMedia({ video: { facingMode: 'user' } }))();
    opening.then(
      stream => (video.srcObject = stream),
      (error: Error) =>
        fail(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => void opening.then(stop, () => {});
  }, [video, fail]);

  return (
    <Viewfinder
      ready={playing}
      capture={async () => jpegOf(frameOf(video!))}
      onCaptured={onCaptured}
      onError={fail}
    >
      <video
        ref={setVideo}
        autoPlay
        muted
        playsInline
        aria-hidden
        onPlaying={() => setPlaying(true)}
        style={mirrored}
      />
    </Viewfinder>
  );
}

/** The demo needs no webcam. */
function SampleCamera(props: SelfieCameraProps) {
  const { t } = useTranslation('simulator');
  const canvas = useRef<HTMLCanvasElement>(null);
  const caption = t('sample');
  useEffect(() => drawSamplePortrait(canvas.current!, caption), [caption]);
  return (
    <Viewfinder ready capture={() => jpegOf(canvas.current!)} {...props}>
      <canvas ref={canvas} aria-hidden style={whole} />
    </Viewfinder>
  );
}

const filling: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
const whole: CSSProperties = { ...filling, objectFit: 'contain' };
const mirrored: CSSProperties = {
  ...filling,
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};
