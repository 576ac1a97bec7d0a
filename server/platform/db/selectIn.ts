import { chunksOf } from './chunks';

/** Runs a query with an `in` list for any number of values, none included. */
export async function selectIn<Value, Row>(
  values: readonly Value[],
  queryFor: (values: Value[]) => { execute(): Promise<Row[]> },
) {
  let rows: Row[] = [];
  for (const chunk of chunksOf([...new Set(values)])) {
    rows = rows.concat(await queryFor(chunk).execute());
  }
  return rows;
}
