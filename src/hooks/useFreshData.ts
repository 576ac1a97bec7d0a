import { useState } from 'react';

/** A query's data, but not a cached copy from before this screen: a form would save that copy back. */
export function useFreshData<Data>(query: {
  currentData?: Data;
  fulfilledTimeStamp?: number;
}) {
  const [cachedAt] = useState(query.fulfilledTimeStamp);
  return query.fulfilledTimeStamp === cachedAt ? undefined : query.currentData;
}
