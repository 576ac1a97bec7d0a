import { useTranslation } from 'react-i18next';
import { outboxStore } from '../services/outbox/outbox';
import { trackingStore } from '../services/tracking/tracker';
import { useObservable } from './useObservable';

/** What signing out now could cost a guard, a sentence each. */
export function useSignOutWarnings() {
  const { t } = useTranslation('profile');
  const onDuty = useObservable(trackingStore, tracking => tracking !== null);
  const count = useObservable(
    outboxStore,
    outbox => outbox.pingCount + outbox.events.length,
  );
  return [
    ...(onDuty ? [t('signOut.onDuty')] : []),
    ...(count ? [t('signOut.unsent', { count })] : []),
  ];
}
