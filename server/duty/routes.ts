import { dutyCalls } from '@guard/core/api/duty';
import type { Api } from '../api';
import { findShift, toShift } from '../shifts/queries';
import { endDuty } from './endDuty';
import { loadMyShift } from './myShift';

export function registerDutyRoutes({ route, database, clock }: Api) {
  route(dutyCalls.myShift, ({ caller }) =>
    loadMyShift(database.read, caller, clock.now()),
  );

  route(dutyCalls.end, ({ params, body, caller }) =>
    database.write(async tx => {
      const shift = await findShift(tx, caller, params.id);
      await endDuty(tx, caller, shift, body, clock.now());
      return toShift(await findShift(tx, caller, params.id));
    }),
  );
}
