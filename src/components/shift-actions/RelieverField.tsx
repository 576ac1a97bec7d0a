import type { Reliever } from '@guard/core/schemas/shift';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../hooks/useDebounced';
import { useFormat } from '../../hooks/useFormat';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { FieldButton } from '../inputs/FieldButton';
import { PickerSheet } from '../inputs/PickerSheet';
import { Stack } from '../layout/Stack';
import { Badges, type BadgeProps } from '../text/Badge';

interface Props {
  shiftId: string;
  /** When the reliever is expected, which decides who is free. */
  startAt: string | undefined;
  onChange: (memberId: string) => void;
  error?: string;
}

export function RelieverField({ shiftId, startAt, onChange, error }: Props) {
  const { t } = useTranslation(['live', 'common']);
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<Reliever>();
  const query = shiftsApi.useRelieversQuery({
    params: { id: shiftId },
    query: { startAt, search: useDebounced(search) },
  });
  const listed = (memberId?: string) =>
    query.data?.items.find(guard => guard.memberId === memberId);
  const chosen = listed(picked?.memberId) ?? picked;

  function badgesOf({ busyAt, knowsPost, onRestDay, shortRestMin }: Reliever) {
    const warning = { tone: 'warn', icon: TriangleAlert } as const;
    const badges: (BadgeProps | false)[] = [
      busyAt === null
        ? { label: t('relieve.free'), tone: 'good' }
        : { label: t('relieve.busy', { post: busyAt }), tone: 'bad' },
      knowsPost && { label: t('relieve.knowsPost') },
      onRestDay && { label: t('relieve.restDay'), ...warning },
      shortRestMin !== null && {
        label: t(shortRestMin > 0 ? 'relieve.shortRest' : 'relieve.noRest', {
          length: format.minutes(shortRestMin),
        }),
        ...warning,
      },
    ];
    return badges.filter(badge => badge !== false);
  }

  return (
    <Stack gap="sm">
      <FieldButton
        label={t('relieve.reliever')}
        icon={User}
        shown={chosen?.fullName}
        placeholder={t('common:choose')}
        error={error}
        onPress={() => {
          setSearch('');
          setOpen(true);
        }}
      />
      {chosen && <Badges badges={badgesOf(chosen)} />}
      {isOpen && (
        <PickerSheet
          title={t('relieve.reliever')}
          choices={query.data?.items.map(guard => ({
            value: guard.memberId,
            label: guard.fullName,
            detail: guard.employeeNo ?? undefined,
            badges: badgesOf(guard),
          }))}
          loadError={query.error}
          onRetry={query.refetch}
          onSearch={setSearch}
          isChosen={memberId => memberId === picked?.memberId}
          onPick={memberId => {
            setOpen(false);
            setPicked(listed(memberId));
            onChange(memberId);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Stack>
  );
}
