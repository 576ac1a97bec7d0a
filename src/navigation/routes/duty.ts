import type { StackRoutes } from './types';

export const dutyRoutes = {} satisfies StackRoutes;
