import type { FaceDecision } from '@guard/core/schemas/face';
import { useTranslation } from 'react-i18next';
import { facesApi } from '../../redux/endpoints/faces';
import { toast } from '../feedback/toast';

export function useDecideFaces() {
  const { t } = useTranslation('faces');
  const [send, { isLoading, error }] = facesApi.useDecideFacesMutation();

  async function decide(body: FaceDecision) {
    const { changedIds } = await send({ body }).unwrap();
    if (changedIds.length > 0) {
      toast.info(t('decidedOtherwise'));
    } else {
      toast.success(t(body.isGuard ? 'guard.done' : 'notGuard.done'));
    }
  }

  return { decide, deciding: isLoading, error };
}
