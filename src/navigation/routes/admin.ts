import type { StackRoutes, TabScreens } from './types';

export const adminTabs = {} satisfies TabScreens;

export const adminRoutes = {} satisfies StackRoutes;
