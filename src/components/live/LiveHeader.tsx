import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { ScreenHeader } from '../headers/ScreenHeader';
import { WatchBar } from '../watch/WatchBar';
import { ConnectionNotice } from './ConnectionNotice';

interface Props {
  /** Undefined until the picture arrives. */
  unmanned?: number;
  isSearching: boolean;
  /** Left out where the search field is always in sight. */
  onToggleSearch?: () => void;
}

export const LiveHeader = memo(function ({
  unmanned,
  isSearching,
  onToggleSearch,
}: Props) {
  const { t } = useTranslation('live');
  return (
    <>
      <ScreenHeader
        title={t('title')}
        subtitle={
          unmanned === undefined
            ? undefined
            : unmanned > 0
              ? t('unmannedPosts', { count: unmanned })
              : t('noneUnmanned')
        }
        subtitleTone={unmanned ? 'bad' : 'muted'}
        actions={
          onToggleSearch && (
            <IconButton
              icon={isSearching ? X : Search}
              label={t(isSearching ? 'stopSearching' : 'startSearching')}
              onPress={onToggleSearch}
            />
          )
        }
      />
      <ConnectionNotice poll="live" />
      <WatchBar />
    </>
  );
});
