import { registerAgencyRoutes } from './features/agency/routes';
import { registerAuditRoutes } from './features/audit/routes';
import { registerClaimRoutes } from './features/claims/routes';
import { registerDutyRoutes } from './features/duty/routes';
import { registerEvidenceRoutes } from './features/evidence/routes';
import { registerExportRoutes } from './features/exports/routes';
import { registerFaceRoutes } from './features/faces/routes';
import { registerFlagRoutes } from './features/flags/routes';
import { registerHolidayRoutes } from './features/holidays/routes';
import { registerLiveRoutes } from './features/live/routes';
import { registerMemberRoutes } from './features/members/routes';
import { registerPeriodRoutes } from './features/periods/routes';
import { registerPostRoutes } from './features/posts/routes';
import { registerPresenceRoutes } from './features/presence/routes';
import { registerShiftRoutes } from './features/shifts/routes';
import { registerTimesheetRoutes } from './features/timesheets/routes';
import { registerWageAreaRoutes } from './features/wage-areas/routes';

export const FEATURES = [
  registerAgencyRoutes,
  registerMemberRoutes,
  registerPostRoutes,
  registerShiftRoutes,

  registerDutyRoutes,
  registerClaimRoutes,
  registerEvidenceRoutes,
  registerPresenceRoutes,
  registerFaceRoutes,
  registerFlagRoutes,
  registerLiveRoutes,
  registerPeriodRoutes,
  registerTimesheetRoutes,
  registerHolidayRoutes,
  registerWageAreaRoutes,
  registerExportRoutes,

  registerAuditRoutes,
];
