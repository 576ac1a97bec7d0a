import type { memberCalls } from '@guard/core/api/members';
import type { CallInput } from '@guard/core/api/call';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { membersApi } from '../../redux/endpoints/members';
import { toast } from '../feedback/toast';

type Source = CallInput<typeof memberCalls.setReferencePhoto>['body'];

/** Saves a guard's reference selfie, then goes back. */
export function useSaveReferenceSelfie(id: string) {
  const { t } = useTranslation('guards');
  const navigation = useNavigation();
  const [setPhoto, result] = membersApi.useSetReferencePhotoMutation();

  async function save(body: Source) {
    const { data } = await setPhoto({ params: { id }, body });
    if (data) {
      toast.success(t('selfie.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return { save, saving: result.isLoading, error: result.error };
}
