import ReactNativeBiometrics from 'react-native-biometrics';

export type BiometricFault =
  'not_enrolled' | 'no_hardware' | 'locked_out' | 'unavailable';
export type BiometricResult =
  'passed' | 'cancelled' | 'failed' | BiometricFault;

export interface Biometrics {
  status: () => Promise<'ready' | BiometricFault>;
  prompt: (words: {
    title: string;
    cancelLabel: string;
  }) => Promise<BiometricResult>;
}

/**
 * The library reports faults as text: Android's constant or, from a prompt, its
 * sentence in the phone's language; and iOS's `LAError` written out.
 */
const FAULTS: [RegExp, BiometricFault][] = [
  [/NONE_ENROLLED|Code=-[57]\b/, 'not_enrolled'],
  [/NO_HARDWARE/, 'no_hardware'],
  [
    /too many attempts|napakaraming|masyadong maraming|Code=-8\b/i,
    'locked_out',
  ],
  [/HW_UNAVAILABLE|Code=-6\b/, 'unavailable'],
];
/** A call came in, or the screen went off. */
const INTERRUPTED = /cancel|kansela|Code=-[49]\b/i;

const faultIn = (text: string) =>
  FAULTS.find(([pattern]) => pattern.test(text))?.[1];

// A PIN can be told to a colleague, so it never stands in for the finger.
const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

async function status() {
  const { available, error = '' } = await sensor
    .isSensorAvailable()
    .catch(() => ({ available: false, error: '' }));
  return available ? 'ready' : (faultIn(error) ?? 'unavailable');
}

export const biometrics: Biometrics = {
  status,
  async prompt({ title, cancelLabel }) {
    const state = await status();
    if (state !== 'ready') {
      return state;
    }
    try {
      const { success } = await sensor.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancelLabel,
      });
      return success ? 'passed' : 'cancelled';
    } catch (error) {
      const text = String(error);
      return faultIn(text) ?? (INTERRUPTED.test(text) ? 'cancelled' : 'failed');
    }
  },
};
