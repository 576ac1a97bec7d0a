import type { MinimumWage } from '@guard/core/schemas/wageArea';
import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { Txt } from '../../components/text/Txt';
import { usePostNames } from '../../components/timesheets/usePostNames';
import { MinimumWageDialog } from '../../components/timesheets/wage-areas/MinimumWageDialog';
import { PostsInNoArea } from '../../components/timesheets/wage-areas/PostsInNoArea';
import { WageAreaCard } from '../../components/timesheets/wage-areas/WageAreaCard';
import { WageAreaDialog } from '../../components/timesheets/wage-areas/WageAreaDialog';
import { wageAreasApi } from '../../redux/endpoints/wageAreas';

interface Editing {
  part: 'area' | 'rate';
  areaId?: string;
  wage?: MinimumWage;
}

export function WageAreasScreen() {
  const { t } = useTranslation('timesheets');
  const namesOf = usePostNames();
  const query = wageAreasApi.useWageAreasQuery({ query: {} });
  const { data: areas, error, refetch } = query;
  const [editing, setEditing] = useState<Editing>();
  const edited = areas?.find(area => area.id === editing?.areaId);
  const close = () => setEditing(undefined);
  const add = {
    label: t('wageArea.add'),
    onPress: () => setEditing({ part: 'area' }),
  };

  return (
    <ScreenFrame
      scroll={false}
      header={
        <ScreenHeader
          back
          title={t('wageArea.title')}
          actions={<IconButton {...add} icon={Plus} tone="good" filled />}
        />
      }
    >
      <DataList
        items={areas}
        keyOf={area => area.id}
        error={error}
        onRefresh={refetch}
        empty={{
          icon: Banknote,
          title: t('wageArea.none'),
          message: `${t('wageArea.meaning')} ${t('wageArea.start')}`,
          action: add,
        }}
        header={
          !!areas?.length && (
            <>
              <Txt tone="muted">{t('wageArea.meaning')}</Txt>
              <PostsInNoArea />
            </>
          )
        }
        renderItem={area => (
          <WageAreaCard
            area={area}
            postNames={namesOf(area.postIds)}
            onEdit={() => setEditing({ part: 'area', areaId: area.id })}
            onRate={wage => setEditing({ part: 'rate', areaId: area.id, wage })}
          />
        )}
      />
      {editing?.part === 'area' && areas && (
        <WageAreaDialog area={edited} allAreas={areas} onClose={close} />
      )}
      {editing?.part === 'rate' && edited && (
        <MinimumWageDialog area={edited} wage={editing.wage} onClose={close} />
      )}
    </ScreenFrame>
  );
}
