import { useObservable } from '../../hooks/useObservable';
import type { Permissions } from '../../services/device/systemPermissions';
import { permissionsStore } from '../../services/permissions/permissions';
import { positionStore } from '../../services/position/position';
import { useBiometricFault } from './useBiometricFault';

/** The gravest only: Permission Fix shows them all. */
function worstGapIn(permissions: Permissions | null) {
  const missing = (
    ['camera', 'backgroundLocation', 'notifications'] as const
  ).find(name => permissions && permissions[name] !== 'granted');
  return missing ?? (permissions?.batteryLimited ? 'battery' : null);
}

/** What about this phone would block a clock event or cost minutes later. */
export function usePhoneFaults() {
  const biometric = useBiometricFault();
  const permission = useObservable(permissionsStore, worstGapIn);
  const mocked = useObservable(positionStore, ({ fix }) => !!fix?.mocked);
  const blocksClocking = !!biometric || permission === 'camera' || mocked;
  return { biometric, permission, mocked, blocksClocking } as const;
}

export type PhoneFaults = ReturnType<typeof usePhoneFaults>;
