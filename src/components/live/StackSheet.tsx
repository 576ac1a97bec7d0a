import { useTranslation } from 'react-i18next';
import { DataList } from '../lists/DataList';
import { Sheet } from '../sheets/Sheet';
import { GuardRow } from './GuardRow';
import { worstFirst, type LivePost } from './manning';

interface Props {
  posts: readonly LivePost[];
  shiftIds: readonly string[];
  onPick: (shiftId: string) => void;
  onClose: () => void;
}

/** Guards who stand too close together to be told apart on the map. */
export function StackSheet({ posts, shiftIds, onPick, onClose }: Props) {
  const { t } = useTranslation('live');
  const rows = worstFirst(posts).flatMap(({ site: { post }, guards }) =>
    guards
      .filter(guard => shiftIds.includes(guard.shiftId))
      .map(guard => ({ guard, post })),
  );
  return (
    <Sheet tall title={t('guardsHere')} onClose={onClose}>
      <DataList
        dense
        items={rows}
        keyOf={row => row.guard.shiftId}
        empty={{ title: t('offDuty') }}
        renderItem={row => (
          <GuardRow
            {...row}
            onPress={shiftId => {
              onClose();
              onPick(shiftId);
            }}
          />
        )}
      />
    </Sheet>
  );
}
