import { dutyCalls } from '@guard/core/api/duty';
import type { Api } from '../api';
import { loadMyShift } from './myShift';

export function registerDutyRoutes({ route, database, clock }: Api) {
  route(dutyCalls.myShift, ({ caller }) =>
    loadMyShift(database.read, caller, clock.now()),
  );
}
