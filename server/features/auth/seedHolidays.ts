import { randomUUID } from 'node:crypto';
import { proclaimedHolidays } from '@guard/core/pay/philippineHolidays';
import type { Tx } from '../../platform/db/types';

export async function seedHolidays(tx: Tx, agencyId: string) {
  await tx
    .insertInto('holidays')
    .values(
      proclaimedHolidays().map(holiday => ({
        ...holiday,
        id: randomUUID(),
        agencyId,
        active: 1,
      })),
    )
    .execute();
}
