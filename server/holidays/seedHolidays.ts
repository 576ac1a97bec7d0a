import { randomUUID } from 'node:crypto';
import { proclaimedHolidays } from '@guard/core/pay/philippineHolidays';
import type { Db } from '../db/tables';

export async function seedHolidays(tx: Db, agencyId: string) {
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
