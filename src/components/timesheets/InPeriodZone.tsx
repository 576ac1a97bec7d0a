import type { PayPeriod } from '@guard/core/schemas/period';
import { useMemo, type ReactNode } from 'react';
import { SessionContext, useSession } from '../../hooks/useSession';

interface Props {
  period: PayPeriod | undefined;
  children: ReactNode;
}

/** A locked period keeps its time zone, so the screen agrees with its exports. */
export function InPeriodZone({ period, children }: Props) {
  const signedIn = useSession();
  const timezone = period?.timezone ?? signedIn.agency.timezone;
  const inZone = useMemo(
    () => ({ ...signedIn, agency: { ...signedIn.agency, timezone } }),
    [signedIn, timezone],
  );
  return <SessionContext value={inZone}>{children}</SessionContext>;
}
