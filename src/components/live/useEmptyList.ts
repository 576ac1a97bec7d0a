import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanCommand } from '../../hooks/useCanCommand';
import type { EmptyStateProps } from '../feedback/EmptyState';

/** What an empty list says: that the filters left nothing, or how a new agency begins. */
export function useEmptyList(hasPosts: boolean, clearFilters: () => void) {
  const { t } = useTranslation(['live', 'posts']);
  const navigation = useNavigation();
  const canCommand = useCanCommand();
  return useMemo(
    (): EmptyStateProps =>
      hasPosts
        ? {
            icon: Search,
            title: t('noMatches'),
            action: {
              variant: 'secondary',
              label: t('showEveryone'),
              onPress: clearFilters,
            },
          }
        : {
            icon: MapPinPlus,
            title: t('posts:emptyTitle'),
            message: t('emptyMessage'),
            action: canCommand
              ? {
                  label: t('posts:add'),
                  onPress: () => navigation.navigate('PostForm'),
                }
              : undefined,
          },
    [hasPosts, clearFilters, canCommand, navigation, t],
  );
}
