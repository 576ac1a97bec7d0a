import type { LiveGuard } from '@guard/core/schemas/live';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useRefetchOnChange } from '../../hooks/useRefetchOnChange';
import { evidenceApi } from '../../redux/endpoints/evidence';

/** The trail of the guard whose sheet is open. It grows with each ping. */
export function useGuardTrail(guard: LiveGuard | undefined) {
  const query = evidenceApi.useTrailQuery(
    guard?.clockInAt ? { params: { id: guard.shiftId }, query: {} } : skipToken,
  );
  const { currentData, error, refetch } = query;
  useRefetchOnChange(query, guard?.lastPing?.id);
  const points = useMemo(
    () => currentData?.points.filter(point => point.onTrail),
    [currentData],
  );
  return { points, error, refetch };
}

export type GuardTrail = ReturnType<typeof useGuardTrail>;
