import { OPERATIONS, PAYROLL } from '@guard/core/schemas/role';
import { ClientPacksScreen } from '../../screens/timesheets/ClientPacksScreen';
import { DifferencesScreen } from '../../screens/timesheets/DifferencesScreen';
import { GuardLinesScreen } from '../../screens/timesheets/GuardLinesScreen';
import { HolidaysScreen } from '../../screens/timesheets/HolidaysScreen';
import { NeedsReviewScreen } from '../../screens/timesheets/NeedsReviewScreen';
import { ShiftStatementScreen } from '../../screens/timesheets/ShiftStatementScreen';
import { TimesheetsScreen } from '../../screens/timesheets/TimesheetsScreen';
import { WageAreasScreen } from '../../screens/timesheets/WageAreasScreen';
import type { StackRoutes, TabScreens } from './types';

export const timesheetTabs = {
  Timesheets: TimesheetsScreen,
} satisfies TabScreens;

export const timesheetRoutes = {
  GuardLines: {
    component: GuardLinesScreen,
    path: 'periods/:periodId/guards/:memberId',
    roles: PAYROLL,
    tab: 'Timesheets',
  },
  NeedsReview: {
    component: NeedsReviewScreen,
    path: 'periods/:periodId/review',
    roles: PAYROLL,
    tab: 'Timesheets',
  },
  Differences: {
    component: DifferencesScreen,
    path: 'periods/:periodId/differences',
    roles: PAYROLL,
    tab: 'Timesheets',
  },
  ClientPacks: {
    component: ClientPacksScreen,
    path: 'client-packs',
    roles: OPERATIONS,
    tab: 'Roster',
  },
  ShiftStatement: {
    component: ShiftStatementScreen,
    path: 'statements/:shiftId',
    roles: [...PAYROLL, 'guard'],
    tab: 'Timesheets',
  },
  Holidays: {
    component: HolidaysScreen,
    path: 'holidays',
    roles: PAYROLL,
    tab: 'Timesheets',
  },
  WageAreas: {
    component: WageAreasScreen,
    path: 'wage-areas',
    roles: PAYROLL,
    tab: 'Timesheets',
  },
} satisfies StackRoutes;
