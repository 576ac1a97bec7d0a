import type { AuditEntry, AuditValue } from '@guard/core/schemas/audit';
import { instantSchema } from '@guard/core/schemas/fields';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../cards/Card';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

export const AuditEntryCard = memo(({ entry }: { entry: AuditEntry }) => {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const dateAndTime = (at: string) => `${format.date(at)}, ${format.time(at)}`;

  function show(value: AuditValue) {
    if (typeof value === 'boolean') {
      return t(value ? 'yes' : 'no');
    }
    const instant = instantSchema.safeParse(value);
    return instant.success
      ? dateAndTime(instant.data)
      : String(value ?? t('none'));
  }

  return (
    <Card>
      <Stack gap="xs">
        <Txt variant="label">
          {t('heading', {
            action: t(`action.${entry.action}`),
            subject: entry.subject,
          })}
        </Txt>
        <Txt variant="caption" tone="muted">
          {[entry.actorName ?? t('server'), dateAndTime(entry.at)].join(' · ')}
        </Txt>
      </Stack>
      {entry.details.length > 0 && (
        <Stack gap="xs">
          {entry.details.map(({ field, from, to }) => (
            <Txt key={field} variant="caption">
              {t(from === undefined ? 'set' : 'changed', {
                field: t(`field.${field}`, field),
                from: show(from ?? null),
                to: show(to),
              })}
            </Txt>
          ))}
        </Stack>
      )}
    </Card>
  );
});
