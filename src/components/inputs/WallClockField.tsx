import { formatInstant, instantAt } from '@guard/core/time/calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useTheme } from '../../themes/theme';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { FieldButton } from './FieldButton';
import type { WallClockProps } from './wallClock';

// The picker runs in UTC, so the phone's own zone never shifts what was picked.
const ZONE = 'UTC';
const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function toPickerDate({ mode, value }: Pick<WallClockProps, 'mode' | 'value'>) {
  if (mode === 'time') {
    return new Date(instantAt('2000-01-01', value || '06:00', ZONE));
  }
  return value ? new Date(instantAt(value, '12:00', ZONE)) : new Date();
}

export function WallClockField({
  mode,
  value,
  onChange,
  ...field
}: WallClockProps) {
  const { t } = useTranslation('common');
  const theme = useTheme();
  const [draft, setDraft] = useState<Date>();
  // Android's picker goes back to `value` whenever a callback changes.
  const close = useStableCallback(() => setDraft(undefined));
  const commit = (picked: Date) => {
    close();
    onChange(formatInstant(picked.getTime(), ZONE, PATTERNS[mode]));
  };
  const onPicked = useStableCallback((_: unknown, picked: Date) =>
    commit(picked),
  );
  const held = toPickerDate({ mode, value });
  const shown =
    mode === 'date'
      ? formatInstant(held.getTime(), ZONE, 'MMM D, YYYY')
      : value;

  return (
    <>
      <FieldButton
        {...field}
        icon={mode === 'date' ? Calendar : Clock}
        shown={value ? shown : undefined}
        placeholder={t('choose')}
        onPress={() => setDraft(held)}
      />
      {draft &&
        (Platform.OS === 'android' ? (
          <DateTimePicker
            mode={mode}
            value={draft}
            timeZoneName={ZONE}
            is24Hour
            onValueChange={onPicked}
            onDismiss={close}
          />
        ) : (
          <ConfirmDialog
            title={field.label}
            confirmLabel={t('done')}
            onConfirm={() => commit(draft)}
            onClose={close}
          >
            <DateTimePicker
              mode={mode}
              value={draft}
              timeZoneName={ZONE}
              display="spinner"
              // iOS takes its 24-hour wheel from the locale.
              locale="en_GB"
              themeVariant={theme.name}
              onValueChange={(_, picked) => setDraft(picked)}
            />
          </ConfirmDialog>
        ))}
    </>
  );
}
