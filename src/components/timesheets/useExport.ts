import type { ExportKind } from '@guard/core/api/exports';
import type { PayPeriod } from '@guard/core/schemas/period';
import { useState } from 'react';
import {
  shareExport,
  type ExportScope,
} from '../../services/timesheets/shareExport';

export function useExport(period: PayPeriod, scope?: ExportScope) {
  const [preparing, setPreparing] = useState<ExportKind>();
  const [error, setError] = useState<unknown>();
  async function start(kind: ExportKind) {
    setPreparing(kind);
    setError(undefined);
    await shareExport(kind, period, scope).catch(setError);
    setPreparing(undefined);
  }
  return { start, preparing, error };
}
