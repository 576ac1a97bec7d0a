import type { AuditEntry } from '@guard/core/schemas/audit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../cards/Card';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { AuditDetails, dateAndTime } from './AuditDetails';

export const AuditEntryCard = memo(({ entry }: { entry: AuditEntry }) => {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const details =
    entry.shiftStartAt && entry.action !== 'shift.created'
      ? [{ field: 'shift', to: entry.shiftStartAt }, ...entry.details]
      : entry.details;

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
          {[entry.actorName ?? t('server'), dateAndTime(format, entry.at)].join(
            ' · ',
          )}
        </Txt>
      </Stack>
      <AuditDetails details={details} />
    </Card>
  );
});
