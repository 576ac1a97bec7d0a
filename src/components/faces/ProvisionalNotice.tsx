import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { facesApi } from '../../redux/endpoints/faces';
import { Notice } from '../feedback/Notice';

/** Leads to the contact sheet, while anything is on it. */
export function ProvisionalNotice() {
  const { t } = useTranslation('faces');
  const navigation = useNavigation();
  const query = facesApi.useProvisionalFacesQuery({ query: { limit: 1 } });
  useRefetchOnReturn(query.refetch);
  return (
    !!query.data?.items.length && (
      <Notice
        icon={ScanFace}
        message={t('sheet.waiting')}
        action={{
          label: t('sheet.title'),
          onPress: () => navigation.navigate('ConfirmFaces'),
        }}
      />
    )
  );
}
