import { useEffect, useState } from 'react';
import { inForeground } from '../../services/device/appState';
import {
  biometrics,
  type BiometricFault,
} from '../../services/device/biometrics';
import { systemPermissions } from '../../services/device/systemPermissions';

/** Why the sensor cannot be used, asked again on each return to the app. */
export function useBiometricFault() {
  const [fault, setFault] = useState<BiometricFault | null>(null);
  useEffect(() => {
    const check = async () => {
      const status = await biometrics.status();
      setFault(status === 'ready' ? null : status);
    };
    void check();
    const stops = [
      inForeground.subscribe(check),
      systemPermissions.subscribe?.(check),
    ];
    return () => stops.forEach(stop => stop?.());
  }, []);
  return fault;
}
