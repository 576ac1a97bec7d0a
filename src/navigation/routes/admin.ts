import { ROLES } from '@guard/core/schemas/role';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { PrivacyNoticeScreen } from '../../screens/profile/PrivacyNoticeScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import type { StackRoutes, TabScreens } from './types';

export const adminTabs = {} satisfies TabScreens;

export const adminRoutes = {
  Profile: { component: ProfileScreen, path: 'profile', roles: ROLES },
  ChangePassword: {
    component: ChangePasswordScreen,
    path: 'profile/password',
    roles: ROLES,
  },
  PrivacyNotice: {
    component: PrivacyNoticeScreen,
    path: 'privacy',
    roles: ROLES,
  },
} satisfies StackRoutes;
