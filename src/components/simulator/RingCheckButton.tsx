import { demoCalls } from '@guard/core/api/demo';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import { demoApi } from '../../redux/endpoints/demo';
import { callApi } from '../../services/api/callApi';
import { failureText } from '../../services/api/failureText';
import { changeSimulatedPhone } from '../../services/device/simulatedPhone';
import { refreshRoster } from '../../services/duty/roster';
import { trackingStore } from '../../services/tracking/tracker';
import { PillButton } from '../buttons/PillButton';
import { toast } from '../feedback/toast';

async function ring(shiftId: string) {
  await callApi(demoCalls.askForCheck, { params: { id: shiftId } });
  await refreshRoster();
  changeSimulatedPhone({ settingsOpen: false });
}

/** A visitor will not wait hours for a check, so the sample commander asks for one. */
export function RingCheckButton() {
  const { t } = useTranslation('simulator');
  const shiftId = useObservable(trackingStore, tracking => tracking?.shiftId);
  const { data } = demoApi.useDemoAccountsQuery(undefined, { skip: !shiftId });
  return shiftId && data?.accounts.length ? (
    <PillButton
      variant="secondary"
      icon={BellRing}
      label={t('ringCheck')}
      onPress={() =>
        ring(shiftId).catch(error => toast.error(failureText(error)))
      }
    />
  ) : null;
}
