import { BiometricCheckScreen } from '../../screens/duty/BiometricCheckScreen';
import { OutboxScreen } from '../../screens/duty/OutboxScreen';
import { PermissionFixScreen } from '../../screens/duty/PermissionFixScreen';
import type { StackRoutes } from './types';

const roles = ['guard'] as const;

export const dutyRoutes = {
  BiometricCheck: {
    component: BiometricCheckScreen,
    path: 'check/:shiftId/:kind',
    roles,
  },
  Permissions: { component: PermissionFixScreen, path: 'permissions', roles },
  Outbox: { component: OutboxScreen, path: 'unsent', roles },
} satisfies StackRoutes;
