import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostChoices } from '../../../hooks/usePostChoices';
import { PillButton } from '../../buttons/PillButton';
import { FieldButton } from '../../inputs/FieldButton';
import { PickerSheet } from '../../inputs/PickerSheet';

interface Props {
  /** Empty for all posts. */
  value: string[];
  onChange: (postIds: string[]) => void;
  error?: string;
}

export function HolidayPosts({ value, onChange, error }: Props) {
  const { t } = useTranslation('timesheets');
  const [isOpen, setOpen] = useState(false);
  const posts = usePostChoices();
  const count = value.length;
  return (
    <>
      <FieldButton
        label={t('holiday.where')}
        hint={t('holiday.whereHint')}
        error={error}
        icon={MapPin}
        shown={count ? t('holiday.posts', { count }) : t('filter.everywhere')}
        placeholder=""
        onPress={() => setOpen(true)}
      />
      {count > 0 && (
        <PillButton
          variant="quiet"
          label={t('holiday.applyEverywhere')}
          onPress={() => onChange([])}
        />
      )}
      {isOpen && (
        <PickerSheet
          multiple
          title={t('holiday.where')}
          {...posts}
          isChosen={id => value.includes(id)}
          onPick={id =>
            onChange(
              value.includes(id)
                ? value.filter(each => each !== id)
                : [...value, id],
            )
          }
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
