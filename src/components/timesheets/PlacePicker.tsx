import type { ReviewFilter } from '@guard/core/schemas/timesheet';
import Building from 'lucide-react-native/icons/building-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../../hooks/useIsWide';
import { timesheetsApi } from '../../redux/endpoints/timesheets';
import { PickerField } from '../inputs/PickerField';

export type PlaceScope = Omit<ReviewFilter, 'period'>;

export interface Place {
  scope: PlaceScope;
  label: string;
}

interface Props {
  periodId: string;
  scope: PlaceScope | undefined;
  /** With none, for all posts. */
  onChange: (place?: Place) => void;
}

const keyOf = ({ client, postId }: PlaceScope = {}) =>
  JSON.stringify({ client, postId });

/** Chooses one of the clients or posts that have lines in a period. */
export function PlacePicker({ periodId, scope, onChange }: Props) {
  const { t } = useTranslation('timesheets');
  const { data, error, refetch } = timesheetsApi.useTimesheetPlacesQuery({
    query: { period: periodId },
  });
  const choices = useMemo(() => {
    const details = { client: t('filter.client'), post: t('filter.post') };
    return (
      data &&
      [
        { scope: {}, label: t('filter.everywhere') },
        ...data.clients.map(client => ({
          scope: { client },
          label: client,
          detail: details.client,
        })),
        ...data.posts.map(post => ({
          scope: { postId: post.id },
          label: post.name,
          detail: details.post,
        })),
      ].map(place => ({ ...place, value: keyOf(place.scope) }))
    );
  }, [data, t]);

  return (
    <PickerField
      hideLabel
      label={t('filter.place')}
      placeholder={scope?.client ?? t('filter.everywhere')}
      icon={useIsWide() ? Building : undefined}
      choices={choices}
      loadError={error}
      onRetry={refetch}
      value={keyOf(scope)}
      onChange={value =>
        onChange(
          value === keyOf()
            ? undefined
            : choices?.find(choice => choice.value === value),
        )
      }
    />
  );
}
