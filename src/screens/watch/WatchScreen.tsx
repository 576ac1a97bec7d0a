import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Divider } from '../../components/layout/Divider';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { AlarmSettings } from '../../components/watch/AlarmSettings';
import { MyPosts } from '../../components/watch/MyPosts';

export function WatchScreen() {
  const { t } = useTranslation('watch');
  return (
    <ScreenFrame header={<ScreenHeader back title={t('title')} />}>
      <AlarmSettings />
      <Divider />
      <MyPosts />
    </ScreenFrame>
  );
}
