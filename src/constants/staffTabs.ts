import type { Role } from '@guard/core/schemas/role';
import { withFallback } from '@guard/core/schemas/tolerant';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { TabParams } from './routes';

export type StaffRole = Exclude<Role, 'guard'>;
export type StaffTab = Exclude<keyof TabParams, 'GuardHome' | 'MyTimesheet'>;

export const TAB_ICONS: Record<StaffTab, LucideIcon> = {
  LiveMap: MapIcon,
  Flags: Flag,
  Roster: CalendarDays,
  Posts: MapPin,
  Timesheets: ClipboardList,
  Guards: Users,
  Settings,
  More: Ellipsis,
};

const OPERATIONS_TABS = ['LiveMap', 'Flags', 'Roster', 'Posts'] as const;
const PAYROLL_TABS = ['Timesheets', 'Guards'] as const;

/** Every screen of a role, as the side rail lists them. The first opens on sign-in. */
const TABS_OF_ROLE: Record<StaffRole, readonly StaffTab[]> = {
  commander: OPERATIONS_TABS,
  hr: [...PAYROLL_TABS, 'LiveMap'],
  admin: [...OPERATIONS_TABS, ...PAYROLL_TABS, 'Settings'],
};
export const tabsOf = withFallback(TABS_OF_ROLE, ['More']);

/** A narrow phone has room for four; the rest are behind More. */
export const barOf = withFallback<StaffRole, readonly StaffTab[]>(
  { ...TABS_OF_ROLE, admin: ['LiveMap', 'Flags', 'Timesheets', 'More'] },
  ['More'],
);
