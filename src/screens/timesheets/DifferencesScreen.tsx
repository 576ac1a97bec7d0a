import type { Difference } from '@guard/core/schemas/difference';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Card } from '../../components/cards/Card';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { SearchField } from '../../components/inputs/SearchField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { Txt } from '../../components/text/Txt';
import { DifferenceCard } from '../../components/timesheets/differences/DifferenceCard';
import {
  SettleDialog,
  type Settling,
} from '../../components/timesheets/differences/SettleDialog';
import { UnsettledSums } from '../../components/timesheets/differences/UnsettledSums';
import { useWording } from '../../components/timesheets/useWording';
import type { ScreenProps } from '../../constants/routes';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useSearch } from '../../hooks/useSearch';
import { timesheetsApi } from '../../redux/endpoints/timesheets';

const wordsOf = ({ fullName, employeeNo }: Difference) =>
  [fullName, employeeNo].join(' ');

export function DifferencesScreen({
  route,
  navigation,
}: ScreenProps<'Differences'>) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const { periodId } = route.params;
  const view = timesheetsApi.usePeriodViewQuery(periodId);
  const list = timesheetsApi.useDifferencesQuery({
    params: { id: periodId },
    query: {},
  });
  const refetch = () => [view, list].forEach(each => each.refetch());
  useRefetchOnReturn(refetch);
  const period = view.currentData?.period;
  const differences = period && list.currentData;
  const [search, setSearch] = useState('');
  const [settling, setSettling] = useState<Settling>();

  const empty = differences?.length
    ? { icon: Search, title: t('noMatch.title') }
    : {
        icon: CircleCheck,
        title: t('difference.none'),
        action: {
          label: t('review.backToTable'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Timesheets' }),
        },
      };

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          back
          title={t('difference.title')}
          subtitle={period && periodName(period)}
        />
      }
    >
      <DataList
        items={useSearch(differences, wordsOf, search)}
        keyOf={each => each.memberId}
        empty={empty}
        error={view.error ?? list.error}
        onRefresh={refetch}
        header={
          !!differences?.length && (
            <>
              <Card>
                <Txt tone="muted">{t('difference.meaning')}</Txt>
                <UnsettledSums differences={differences} />
                <PillButton
                  label={t('settle.all')}
                  onPress={() => setSettling({ differences })}
                />
              </Card>
              <SearchField
                label={t('filter.search')}
                value={search}
                onChange={setSearch}
              />
            </>
          )
        }
        renderItem={each => (
          <DifferenceCard
            difference={each}
            onSettle={() => setSettling({ differences: [each], guard: each })}
            onOpen={() =>
              navigation.navigate('GuardLines', {
                periodId,
                memberId: each.memberId,
              })
            }
          />
        )}
      />
      {period && settling && (
        <SettleDialog
          {...settling}
          period={period}
          onClose={() => setSettling(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
