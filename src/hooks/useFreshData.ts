import { useState } from 'react';

/** A query's data, but not a cached copy from before this screen: a form would go on showing it. */
export function useFreshData<Data>(query: {
  currentData?: Data;
  fulfilledTimeStamp?: number;
}) {
  const [cachedAt] = useState(query.fulfilledTimeStamp);
  return query.fulfilledTimeStamp === cachedAt ? undefined : query.currentData;
}
