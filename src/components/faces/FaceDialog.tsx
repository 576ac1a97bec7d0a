import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { useDecideFaces } from './useDecideFaces';

export interface FaceQuestion {
  eventId: string;
  name: string;
  isGuard: boolean;
  overrule?: boolean;
  /** It shows no clear face, so it will not become a reference. */
  isUnclear?: boolean;
}

export function FaceDialog(props: FaceQuestion & { onClose: () => void }) {
  const { eventId, name, isGuard, overrule, isUnclear, onClose } = props;
  const { t } = useTranslation('faces');
  const { decide } = useDecideFaces();
  const answer = isGuard ? 'guard' : 'notGuard';
  return (
    <ConfirmDialog
      title={t(`${answer}.title`, { name })}
      message={t(isGuard && isUnclear ? 'guard.unclear' : `${answer}.effect`)}
      confirmLabel={t(`${answer}.action`)}
      danger={!isGuard}
      onConfirm={() => decide({ eventIds: [eventId], isGuard, overrule })}
      onClose={onClose}
    />
  );
}
