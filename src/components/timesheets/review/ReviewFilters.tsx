import { useTranslation } from 'react-i18next';
import { SearchField } from '../../inputs/SearchField';
import { CheckboxRow } from '../../inputs/ToggleRows';
import type { ReviewList } from './useReviewList';

export function ReviewFilters({ list }: { list: ReviewList }) {
  const { t } = useTranslation(['timesheets', 'common']);
  const { items = [], pickedIds, isWhole } = list;
  return (
    <>
      {!!list.listed?.length && (
        <SearchField
          label={t('review.search')}
          value={list.search}
          onChange={list.setSearch}
        />
      )}
      {items.length > 0 && (
        <CheckboxRow
          label={
            isWhole
              ? t('common:selectAll', { number: items.length })
              : t('review.loadingRest')
          }
          disabled={!isWhole}
          value={isWhole && items.every(item => pickedIds.has(item.id))}
          onChange={isOn => list.pick(items, isOn)}
        />
      )}
    </>
  );
}
