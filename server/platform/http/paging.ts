import type { Page } from '@guard/core/schemas/fields';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { giveWay } from '../scheduling/giveWay';
import { refusal } from './errors';

export interface PageRequest {
  cursor?: string | undefined;
  limit: number;
}

export interface PageOrder {
  /** Columns that are never null and together unique, with their types. */
  by: Record<string, 'text' | 'integer'>;
  descending?: boolean;
}

function readCursor(cursor: string, { by }: PageOrder) {
  const types = Object.values(by);
  const values = Buffer.from(cursor, 'base64url').toString().split('\0');
  const fits = (value: string, index: number) =>
    types[index] === 'text' || /^-?\d{1,15}$/.test(value);
  if (values.length !== types.length || !values.every(fits)) {
    throw refusal('invalid', 'That cursor is not from this list.', 'cursor');
  }
  return values.map((value, index) =>
    types[index] === 'text' ? value : sql`cast(${value} as bigint)`,
  );
}

/** One page of an unordered query. A late page costs the same as the first. */
export async function fetchPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, limit }: PageRequest,
  order: PageOrder,
): Promise<Page<Row>> {
  const columns = Object.keys(order.by).map(name => sql.ref(name));
  let page = query.limit(limit + 1);
  for (const [index, column] of columns.entries()) {
    page = page
      .select(column.as(`cursor${index}`))
      .orderBy(column, order.descending ? 'desc' : 'asc') as typeof page;
  }
  if (cursor) {
    const beyond = sql.raw(order.descending ? '<' : '>');
    const last = sql.join(readCursor(cursor, order));
    page = page.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${last})`);
  }
  const rows = (await page.execute()) as (Row & Record<string, unknown>)[];
  const items = rows.slice(0, limit);
  const position = columns.map((_, index) => items.at(-1)?.[`cursor${index}`]);
  return {
    items,
    nextCursor:
      rows.length > limit
        ? Buffer.from(position.join('\0')).toString('base64url')
        : null,
  };
}

/** Every page in turn, with other requests served in between. */
export async function* eachPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  limit: number,
  order: PageOrder,
) {
  let cursor: string | undefined;
  do {
    const page = await fetchPage(query, { cursor, limit }, order);
    if (page.items.length > 0) {
      yield page.items;
    }
    cursor = page.nextCursor ?? undefined;
    await giveWay();
  } while (cursor);
}

export const mapPage = <Row, Item>(
  page: Page<Row>,
  present: (row: Row) => Item,
): Page<Item> => ({ ...page, items: page.items.map(present) });

/** A list that is always short enough to send whole. */
export const wholePage = <Item>(items: Item[]): Page<Item> => ({
  items,
  nextCursor: null,
});
