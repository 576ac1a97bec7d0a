import type { Statement } from '@guard/core/schemas/statement';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../../hooks/useIsWide';
import { failureText } from '../../../services/api/failureText';
import { shareShiftProof } from '../../../services/timesheets/shareExport';
import { PillButton } from '../../buttons/PillButton';
import { toast } from '../../feedback/toast';
import { useSharing } from '../useExport';

/** A header has no room for a notice. */
const shareOrSayWhy = (statement: Statement) =>
  shareShiftProof(statement).catch(error => toast.error(failureText(error)));

export function ProofButton({ statement }: { statement: Statement }) {
  const { t } = useTranslation('timesheets');
  const isWide = useIsWide();
  const { start, preparing } = useSharing(shareOrSayWhy);
  return (
    <PillButton
      variant="quiet"
      icon={Download}
      label={t(isWide ? 'proof.action' : 'proof.short')}
      busy={!!preparing}
      onPress={() => start(statement)}
    />
  );
}
