import type { StackRoutes, TabScreens } from './types';

export const timesheetTabs = {} satisfies TabScreens;

export const timesheetRoutes = {} satisfies StackRoutes;
