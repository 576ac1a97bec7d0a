import { registerAgencyRoutes } from './agency/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerDutyRoutes } from './duty/routes';
import { registerEvidenceRoutes } from './evidence/routes';
import { registerExportRoutes } from './exports/routes';
import { registerFlagRoutes } from './flags/routes';
import { registerHolidayRoutes } from './holidays/routes';
import { registerJudgingTimer } from './judging/timer';
import { registerLiveRoutes } from './live/routes';
import { registerMemberRoutes } from './members/routes';
import { registerPeriodRoutes } from './periods/routes';
import { registerPostRoutes } from './posts/routes';
import { registerShiftRoutes } from './shifts/routes';
import { registerPricingTimer } from './timesheets/pricing/priceAhead';
import { registerTimesheetRoutes } from './timesheets/routes';

export const FEATURES = [
  registerAgencyRoutes,
  registerMemberRoutes,
  registerPostRoutes,
  registerShiftRoutes,

  registerDutyRoutes,
  registerEvidenceRoutes,
  registerFlagRoutes,
  registerLiveRoutes,
  registerJudgingTimer,

  registerPeriodRoutes,
  registerTimesheetRoutes,
  registerPricingTimer,
  registerHolidayRoutes,
  registerExportRoutes,

  registerAuditRoutes,
];
