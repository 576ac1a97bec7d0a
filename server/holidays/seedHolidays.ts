import type { Db } from '../db/tables';

export async function seedHolidays(_tx: Db, _agencyId: string) {}
