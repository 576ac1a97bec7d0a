import type { Api } from '../api';

export function registerEvidenceRoutes(_api: Api) {}
