import type { Role } from '@guard/core/schemas/role';
import type { ComponentType } from 'react';
import type { StackParams, TabParams } from '../constants/routes';
import { adminRoutes } from './routes/admin';
import { commandRoutes } from './routes/command';
import { dutyRoutes } from './routes/duty';
import { timesheetRoutes } from './routes/timesheets';

interface StackRoute {
  component: ComponentType;
  path: string;
  roles: readonly Role[] | 'any';
  tab?: keyof TabParams;
}

/** Each area has checked its components against their own params. */
export const stackRoutes = Object.entries({
  ...dutyRoutes,
  ...commandRoutes,
  ...timesheetRoutes,
  ...adminRoutes,
}) as unknown as [keyof StackParams, StackRoute][];
