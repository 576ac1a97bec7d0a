import type { EventKind } from '@guard/core/schemas/attendanceEvent';
import { i18n } from '../../i18n/i18n';
import { translateMessage } from '../../i18n/translateMessage';
import { toast } from '../feedback/toast';
import type { CheckResult } from './useBiometricCheck';

const t = i18n.getFixedT(null, 'duty', 'check');

export function announceResult(result: CheckResult, kind: EventKind) {
  switch (result.outcome) {
    case 'answered':
      return toast.success(t('answered'));
    case 'confirmed':
      return kind !== 'presence' && toast.success(t(`saved.${kind}`));
    case 'queued':
      return kind !== 'presence' && toast.success(t(`queued.${kind}`));
    case 'already_recorded':
      return toast.info(t('alreadyRecorded'));
    case 'rejected':
      return toast.error(translateMessage(result.message));
    default:
      return toast.error(t(`failure.${result.outcome}`));
  }
}
