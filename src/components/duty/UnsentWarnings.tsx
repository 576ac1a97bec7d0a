import { MINUTE } from '@guard/core/time/units';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { expiriesOf } from '../../services/outbox/expiry';
import { outboxStore } from '../../services/outbox/outbox';
import { Notice } from '../feedback/Notice';

/** The two ways in which unsent time can be lost. */
export function UnsentWarnings() {
  const { t } = useTranslation(['outbox', 'tracking']);
  const format = useFormat();
  const now = useNow(MINUTE);
  const outbox = useObservable(outboxStore);
  const gravest = expiriesOf(outbox)
    .filter(({ warnsAt }) => now >= warnsAt)
    .at(-1);
  const state = gravest && now < gravest.at ? 'expiry' : 'expired';
  return (
    <>
      {gravest && (
        <Notice
          tone="bad"
          title={t(`${state}.${gravest.kind}.title`, {
            time: format.time(gravest.at),
            day: format.day(gravest.at),
          })}
          message={t(`${state}.${gravest.kind}.message`)}
        />
      )}
      {outbox.storageFull && (
        <Notice
          tone="bad"
          title={t('tracking:storageFull.title')}
          message={t('tracking:storageFull.body')}
        />
      )}
    </>
  );
}
