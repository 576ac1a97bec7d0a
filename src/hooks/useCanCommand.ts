import { OPERATIONS } from '@guard/core/schemas/role';
import { useSession } from './useSession';

/** HR can look at posts, shifts and flags, but not change them. */
export function useCanCommand() {
  const { role } = useSession().member;
  return OPERATIONS.some(allowed => allowed === role);
}
