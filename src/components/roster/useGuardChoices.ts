import { useMemo } from 'react';
import { shiftsApi } from '../../redux/endpoints/shifts';

/** Props for a picker of the active guards, and of `keptId` even if they are not active. */
export function useGuardChoices(keptId?: string) {
  const { data, error, refetch } = shiftsApi.useAssignableMembersQuery({
    query: { role: 'guard' },
  });
  const choices = useMemo(
    () =>
      data
        ?.filter(guard => guard.active || guard.id === keptId)
        .map(guard => ({
          value: guard.id,
          label: guard.fullName,
          detail: guard.employeeNo ?? undefined,
        })),
    [data, keptId],
  );
  return { choices, loadError: error, onRetry: refetch };
}
