import { useTranslation } from 'react-i18next';
import { FlagPage } from './FlagPage';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ConnectionNotice } from '../../components/live/ConnectionNotice';
import type { ScreenProps } from '../../constants/routes';

export function FlagDetailScreen({ route }: ScreenProps<'FlagDetail'>) {
  const { t } = useTranslation('flags');
  return (
    <FlagPage
      flagId={route.params.flagId}
      header={
        <>
          <ScreenHeader back title={t('detailTitle')} />
          <ConnectionNotice poll="flags" />
        </>
      }
    />
  );
}
