import type { Flag } from '@guard/core/schemas/flag';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Txt } from '../text/Txt';
import { flagLook } from './flagKinds';

/** When a flag began, and how long it lasted or has lasted so far. */
export function FlagTiming({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  const format = useFormat();
  const now = useNow(flag.closedAt ? MINUTE : SECOND);
  const began =
    format.dateOf(flag.openedAt) === format.dateOf(now)
      ? t('today', { time: format.time(flag.openedAt) })
      : format.dateTime(flag.openedAt);

  if (!flag.closedAt && !flag.withdrawn) {
    const length = format.duration(now - Date.parse(flag.openedAt));
    return (
      <Txt variant="caption" tone={flagLook(flag.kind).tone}>
        {t('ongoing', { began, length })}
      </Txt>
    );
  }
  return (
    <Txt variant="caption" tone="muted">
      {flag.durationSec
        ? t('lasted', {
            began,
            length: format.duration(flag.durationSec * SECOND),
          })
        : began}
    </Txt>
  );
}
