import { MINUTE } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { expiresAt, nearsExpiry } from '../../services/outbox/expiry';
import { outboxStore } from '../../services/outbox/outbox';
import { Notice } from '../feedback/Notice';

/** The two ways in which unsent time can be lost. */
export function UnsentWarnings() {
  const { t } = useTranslation(['outbox', 'tracking']);
  const format = useFormat();
  const now = useNow(MINUTE);
  const { oldestAt, storageFull } = useObservable(outboxStore);
  const deadline = expiresAt(oldestAt ?? now);
  const state = now < deadline ? 'expiry' : 'expired';
  return (
    <>
      {nearsExpiry(oldestAt, now) && (
        <Notice
          tone="bad"
          title={t(`${state}.title`, { time: format.time(deadline) })}
          message={t(`${state}.message`)}
        />
      )}
      {storageFull && (
        <Notice
          tone="bad"
          title={t('tracking:storageFull.title')}
          message={t('tracking:storageFull.body')}
        />
      )}
    </>
  );
}
