/** `denied` is the guard's to fix; `unavailable` is no camera, or one that failed. */
type CameraFault = 'denied' | 'unavailable';

export interface SelfieCameraProps {
  onCaptured: (jpegBase64: string) => void;
  onError: (fault: CameraFault) => void;
}

const LONG_SIDE = 720;
/** Two of these and 12 h of pings stay within 1 MB of mobile data. */
export const SELFIE_MAX_BYTES = 60_000;
const QUALITIES = [75, 60, 45, 30, 15];

/** Enough to tell a face, and small enough to upload on one bar of signal. */
export function selfieSize(width: number, height: number) {
  const scale = Math.min(1, LONG_SIDE / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** The best JPEG that fits, in base64. A night shot is noisy, so it may take a few tries. */
export async function fitJpeg(encode: (quality: number) => Promise<string>) {
  let jpeg = '';
  for (const quality of QUALITIES) {
    jpeg = await encode(quality);
    if ((jpeg.length * 3) / 4 <= SELFIE_MAX_BYTES) {
      break;
    }
  }
  return jpeg;
}
