import type { AuditDetail, AuditValue } from '@guard/core/schemas/audit';
import { instantSchema } from '@guard/core/schemas/fields';
import { displayMobile } from '@guard/core/text/mobile';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../hooks/useFormat';
import { plainWords } from '../../i18n/i18n';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

/** Fields stored as a code, and where each code's words are. */
const WORDS_OF_FIELD: Record<string, string> = {
  role: 'app:role',
  type: 'posts:type',
  state: 'flags:state',
  outcome: 'flags:outcome',
  kind: 'timesheets:holiday',
  payPeriod: 'settings:payPeriod',
  cutOff: 'settings:cutOff',
  cause: 'timesheets:group',
  restDayRule: 'settings:restDayRule',
};

export const dateAndTime = (format: ReturnType<typeof useFormat>, at: string) =>
  `${format.date(at)}, ${format.time(at)}`;

/** Values that were set or changed, a line each. */
export function AuditDetails({ details }: { details: AuditDetail[] }) {
  const { t } = useTranslation('audit');
  const format = useFormat();

  function show(field: string, value: AuditValue) {
    if (typeof value === 'boolean') {
      return t(value ? 'yes' : 'no');
    }
    if (field === 'restDay' && typeof value === 'number') {
      return format.weekdayName(value);
    }
    if (field === 'mobile' && typeof value === 'string') {
      return displayMobile(value);
    }
    if (field in WORDS_OF_FIELD && typeof value === 'string') {
      return t(`${WORDS_OF_FIELD[field]}.${value}`, plainWords(value));
    }
    if (z.iso.date().safeParse(value).success) {
      return format.date(String(value));
    }
    const instant = instantSchema.safeParse(value);
    return instant.success
      ? dateAndTime(format, instant.data)
      : String(value ?? t('none'));
  }

  return (
    details.length > 0 && (
      <Stack gap="xs">
        {details.map(({ field, from, to }) => (
          <Txt key={field} variant="caption">
            {t(from === undefined ? 'set' : 'changed', {
              field: t(`field.${field}`, plainWords(field)),
              from: show(field, from ?? null),
              to: show(field, to),
            })}
          </Txt>
        ))}
      </Stack>
    )
  );
}
