import type { StackRoutes, TabScreens } from './types';

export const commandTabs = {} satisfies TabScreens;

export const commandRoutes = {} satisfies StackRoutes;
