import { registerAgencyRoutes } from './agency/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerEvidenceRoutes } from './evidence/routes';
import { registerMemberRoutes } from './members/routes';
import { registerPostRoutes } from './posts/routes';
import { registerShiftRoutes } from './shifts/routes';
import { registerTimesheetRoutes } from './timesheets/routes';

export const FEATURES = [
  registerAgencyRoutes,
  registerMemberRoutes,
  registerPostRoutes,
  registerShiftRoutes,

  registerEvidenceRoutes,

  registerTimesheetRoutes,

  registerAuditRoutes,
];
