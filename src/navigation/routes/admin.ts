import { PAYROLL } from '@guard/core/schemas/role';
import { AdoptSelfieScreen } from '../../screens/guards/AdoptSelfieScreen';
import { ConfirmFacesScreen } from '../../screens/guards/ConfirmFacesScreen';
import { GuardsScreen } from '../../screens/guards/GuardsScreen';
import { ImportGuardsScreen } from '../../screens/guards/ImportGuardsScreen';
import { MemberDetailScreen } from '../../screens/guards/MemberDetailScreen';
import { MemberFormScreen } from '../../screens/guards/MemberFormScreen';
import { ReferenceSelfieScreen } from '../../screens/guards/ReferenceSelfieScreen';
import { NewPasswordScreen } from '../../screens/profile/NewPasswordScreen';
import { PrivacyNoticeScreen } from '../../screens/profile/PrivacyNoticeScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { AgencySettingsScreen } from '../../screens/settings/AgencySettingsScreen';
import { AuditTrailScreen } from '../../screens/settings/AuditTrailScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { StaffScreen } from '../../screens/settings/StaffScreen';
import type { StackRoutes, TabScreens } from './types';

export const adminTabs = {
  Guards: GuardsScreen,
  Settings: SettingsScreen,
} satisfies TabScreens;

export const adminRoutes = {
  MemberDetail: {
    component: MemberDetailScreen,
    path: 'members/:memberId',
    roles: PAYROLL,
    tab: 'Guards',
  },
  MemberForm: {
    component: MemberFormScreen,
    path: 'member-form',
    roles: PAYROLL,
    tab: 'Guards',
  },
  ImportGuards: {
    component: ImportGuardsScreen,
    path: 'import-guards',
    roles: PAYROLL,
    tab: 'Guards',
  },
  ReferenceSelfie: {
    component: ReferenceSelfieScreen,
    path: 'members/:memberId/selfie',
    roles: PAYROLL,
    tab: 'Guards',
  },
  AdoptSelfie: {
    component: AdoptSelfieScreen,
    path: 'members/:memberId/clock-in-selfies',
    roles: PAYROLL,
    tab: 'Guards',
  },
  ConfirmFaces: {
    component: ConfirmFacesScreen,
    path: 'faces',
    roles: PAYROLL,
    tab: 'Guards',
  },
  AgencySettings: {
    component: AgencySettingsScreen,
    path: 'settings/agency',
    roles: ['admin'],
    tab: 'Settings',
  },
  Staff: {
    component: StaffScreen,
    path: 'settings/staff',
    roles: ['admin'],
    tab: 'Settings',
  },
  AuditTrail: {
    component: AuditTrailScreen,
    path: 'settings/audit',
    roles: ['admin'],
    tab: 'Settings',
  },
  Profile: { component: ProfileScreen, path: 'profile', roles: 'any' },
  ChangePassword: {
    component: NewPasswordScreen,
    path: 'profile/password',
    roles: 'any',
  },
  PrivacyNotice: {
    component: PrivacyNoticeScreen,
    path: 'privacy',
    roles: 'any',
  },
} satisfies StackRoutes;
