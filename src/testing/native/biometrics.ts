import type { BiometricResult } from '../../services/device/biometrics';
import { fakePhone } from './fakePhone';

type Texts = Partial<Record<BiometricResult, string>>;

const laError = (code: number, text: string) =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "${text}"`;

const SENSOR_ERRORS: Record<typeof fakePhone.os, Texts> = {
  android: {
    not_enrolled: 'BIOMETRIC_ERROR_NONE_ENROLLED',
    no_hardware: 'BIOMETRIC_ERROR_NO_HARDWARE',
    unavailable: 'BIOMETRIC_ERROR_HW_UNAVAILABLE',
  },
  ios: {
    not_enrolled: laError(-7, 'No identities are enrolled.'),
    no_hardware: laError(-6, 'Biometry is not available on this device.'),
    unavailable: laError(-6, 'User has denied the use of biometry.'),
    locked_out: laError(-8, 'Biometry is locked out.'),
  },
};

/** Android reports a lockout only from the prompt. */
const PROMPT_ERRORS: Record<typeof fakePhone.os, Texts> = {
  android: {
    locked_out: 'Too many attempts. Try again later.',
    failed: "Can't process fingerprint. Try again.",
  },
  ios: { failed: laError(-1, 'Application retry limit exceeded.') },
};

export default class ReactNativeBiometrics {
  async isSensorAvailable() {
    const error = SENSOR_ERRORS[fakePhone.os][fakePhone.biometric];
    return error
      ? { available: false, error }
      : { available: true, biometryType: 'Biometrics' };
  }

  async simplePrompt() {
    fakePhone.biometricPrompts++;
    const { os, biometric } = fakePhone;
    if (biometric === 'passed') {
      return { success: true };
    }
    if (biometric === 'cancelled') {
      return { success: false, error: 'User cancellation' };
    }
    throw new Error(PROMPT_ERRORS[os][biometric]);
  }
}
