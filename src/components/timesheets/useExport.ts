import type { ExportKind } from '@guard/core/api/exports';
import type { PayPeriod } from '@guard/core/schemas/period';
import { useState } from 'react';
import {
  shareExport,
  type ExportScope,
} from '../../services/timesheets/shareExport';

/** Which file is being prepared, and why the last one failed. */
export function useSharing<File>(share: (file: File) => Promise<void>) {
  const [preparing, setPreparing] = useState<File>();
  const [failure, setFailure] = useState<{ file: File; error: unknown }>();
  async function start(file: File) {
    setPreparing(file);
    setFailure(undefined);
    await share(file).catch(error => setFailure({ file, error }));
    setPreparing(undefined);
  }
  return { start, preparing, failed: failure?.file, error: failure?.error };
}

export const useExport = (period: PayPeriod, scope?: ExportScope) =>
  useSharing((kind: ExportKind) => shareExport(kind, period, scope));
