import { useCanCommand } from '../../hooks/useCanCommand';
import { useSession } from '../../hooks/useSession';

/** Whose word the signed-in member gives. HR decides claims, and makes none. */
export function useClaimant() {
  const { role } = useSession().member;
  const canCommand = useCanCommand();
  return role === 'guard' ? 'guard' : canCommand ? 'commander' : undefined;
}
