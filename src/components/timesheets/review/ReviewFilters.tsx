import Funnel from 'lucide-react-native/icons/funnel';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { ChoiceChips } from '../../inputs/Chips';
import { PickerField } from '../../inputs/PickerField';
import { SearchField } from '../../inputs/SearchField';
import { CheckboxRow } from '../../inputs/ToggleRows';
import { Row } from '../../layout/Stack';
import type { ReviewList } from './useReviewList';

export function ReviewFilters({ list }: { list: ReviewList }) {
  const { t } = useTranslation('timesheets');
  const isWide = useIsWide();
  const { show, items = [], picked, isWhole } = list;
  const topics = {
    hideLabel: true,
    label: t('review.topic'),
    value: list.topic,
    onChange: list.setTopic,
    choices: [
      { value: null, label: t('review.everything') },
      ...list.topics.map(([topic, count]) => ({
        value: topic,
        label: `${t(`reason.${topic}`)} (${count})`,
      })),
    ],
  };

  return (
    <>
      <Row wrap gap="md">
        {show !== 'after_lock' && (
          <View style={styles.shrinks}>
            <ChoiceChips
              hideLabel
              label={t('review.show')}
              value={show}
              onChange={list.setShow}
              choices={(['unreviewed', 'reviewed'] as const).map(value => ({
                value,
                label: t(`review.${value}`),
              }))}
            />
          </View>
        )}
        {!!list.listed?.length && (
          <View style={styles.search}>
            <SearchField
              label={t('review.search')}
              value={list.search}
              onChange={list.setSearch}
            />
          </View>
        )}
      </Row>
      {items.length > 0 && (
        <>
          {isWide ? (
            <ChoiceChips {...topics} />
          ) : (
            <PickerField {...topics} icon={Funnel} />
          )}
          <CheckboxRow
            label={
              isWhole
                ? t('review.selectAll', { number: items.length })
                : t('review.loadingRest')
            }
            disabled={!isWhole}
            value={isWhole && picked.length === items.length}
            onChange={list.pickAll}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  search: { flexGrow: 1, flexBasis: 260 },
});
