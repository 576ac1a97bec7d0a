import { periodCalls } from '@guard/core/api/periods';
import { periodSchema, type PayPeriod } from '@guard/core/schemas/period';
import { tolerant } from '@guard/core/schemas/tolerant';
import { dateAt } from '@guard/core/time/calendar';
import { z } from 'zod';
import { callApi } from '../api/callApi';
import { trustedNow } from '../clock/trustedTime';

export const periodViewSchema = z.object({
  period: periodSchema,
  previous: periodSchema,
  /** Null for the current period: later ones hold nothing yet. */
  next: periodSchema.nullable(),
});
export type PeriodView = z.infer<typeof periodViewSchema>;

const fetchPeriod = (id: string) =>
  callApi(periodCalls.get, { params: { id } });

async function fetchCurrentPeriod() {
  const { items } = await callApi(periodCalls.list, { query: { limit: 1 } });
  return tolerant(periodSchema).parse(items[0]);
}

const hasEnded = ({ endDate, timezone }: PayPeriod) =>
  endDate < dateAt(trustedNow(), timezone);

/** A period between its neighbours; the current one if no id is given. */
export async function fetchPeriodView(id?: string): Promise<PeriodView> {
  const period = await (id ? fetchPeriod(id) : fetchCurrentPeriod());
  const [previous, next] = await Promise.all([
    fetchPeriod(period.previousId),
    hasEnded(period) ? fetchPeriod(period.nextId) : null,
  ]);
  return { period, previous, next };
}
