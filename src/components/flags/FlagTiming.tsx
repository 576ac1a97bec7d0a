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

  const { lateness, closedAt } = flag;
  const length = format.duration(
    (closedAt ? Date.parse(closedAt) : now) -
      Date.parse(lateness?.since ?? flag.openedAt),
  );
  const isGoingOn = !closedAt && !lateness?.endedBy;
  const wording = lateness
    ? (`late.${lateness.endedBy ?? 'soFar'}` as const)
    : isGoingOn
      ? 'ongoing'
      : 'lasted';
  return (
    <Txt
      variant="caption"
      tone={isGoingOn ? flagLook(flag.kind).tone : 'muted'}
    >
      {flag.durationSec === 0 && !lateness
        ? began
        : t(wording, { began, length })}
    </Txt>
  );
}
