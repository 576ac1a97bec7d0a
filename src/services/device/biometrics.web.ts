import type { Biometrics } from './biometrics';
import { isSimulated, simulatedPhone } from './simulatedPhone';

const result = () =>
  isSimulated() ? simulatedPhone.get().biometric : 'no_hardware';

export const biometrics = {
  async status() {
    const chosen = result();
    return chosen === 'passed' || chosen === 'cancelled' || chosen === 'failed'
      ? 'ready'
      : chosen;
  },
  prompt: async () => result(),
} satisfies Biometrics;
