import type { Api } from '../api';

export function registerTimesheetRoutes(_api: Api) {}
