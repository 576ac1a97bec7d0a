import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '../../components/buttons/PillButton';
import {
  DUTY_HEADER_HEIGHT,
  DutyHeader,
} from '../../components/duty/DutyHeader';
import { DutyMap } from '../../components/duty/DutyMap';
import { DutyNews } from '../../components/duty/DutyNews';
import { DutyShifts } from '../../components/duty/DutyShifts';
import { DutyStatus } from '../../components/duty/DutyStatus';
import { LostTimeNotices } from '../../components/duty/LostTimeNotices';
import { PhoneWarnings } from '../../components/duty/PhoneWarnings';
import { UnsentWarnings } from '../../components/duty/UnsentWarnings';
import { usePhoneFaults } from '../../components/duty/usePhoneFaults';
import { CheckCard } from '../../components/presence/CheckCall';
import { useNextStep } from '../../hooks/useNextStep';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { handset } from '../../services/device/handset';
import { dutyStore } from '../../services/duty/dutyStore';
import { upcomingShifts } from '../../services/duty/nextStep';
import { refreshRoster } from '../../services/duty/roster';
import { permissionsStore } from '../../services/permissions/permissions';
import { presenceStore } from '../../services/presence/presenceChecks';
import { trackingStore } from '../../services/tracking/tracker';
import { space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { PermissionFix } from './PermissionFixScreen';

export function GuardHomeScreen() {
  const locationRefused = useObservable(
    permissionsStore,
    permissions => permissions !== null && permissions.location !== 'granted',
  );
  return handset.canClockIn() && locationRefused ? <PermissionFix /> : <Home />;
}

function Home() {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const now = useNow();
  const step = useNextStep();
  const tracking = useObservable(trackingStore);
  const check = useObservable(presenceStore).unanswered;
  const faults = usePhoneFaults();
  const duty = useObservable(dutyStore);
  const upcoming = upcomingShifts(duty, now);
  const tracked = duty.shifts.find(({ id }) => id === tracking?.shiftId);
  const shift = 'shift' in step ? step.shift : undefined;
  const [refreshing, setRefreshing] = useState(false);

  const list = useRef<ScrollView>(null);
  const isOutside = Boolean(tracking?.outside);

  // News is at the top, wherever the list was left.
  useEffect(() => {
    list.current?.scrollTo({ y: 0 });
  }, [step.kind, isOutside, check?.shownAt]);

  async function refresh() {
    setRefreshing(true);
    await refreshRoster();
    setRefreshing(false);
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { top }]}>
        <DutyHeader shift={tracked ?? shift} tracking={tracking} now={now} />
      </View>
      <DutyMap
        post={(shift ?? upcoming[0])?.post}
        topInset={top + DUTY_HEADER_HEIGHT}
        style={styles.map}
      />
      <ScrollView
        ref={list}
        tabIndex={0}
        style={styles.screen}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl refreshing={refreshing} onRefresh={refresh} />
        }
      >
        {check && <CheckCard check={check} />}
        <DutyStatus
          step={step}
          next={upcoming[0]}
          tracking={tracking}
          tracked={tracked}
          isBlocked={faults.blocksClocking}
          now={now}
        />
        <UnsentWarnings />
        <DutyNews />
        <LostTimeNotices />
        {handset.canClockIn() && (
          <PhoneWarnings faults={faults} onDuty={tracking !== null} />
        )}
        <DutyShifts step={step} upcoming={upcoming} now={now} />
        {handset.canClockIn() && (
          <PillButton
            variant="quiet"
            icon={Settings}
            label={t('notice.checkPermissions')}
            onPress={() => navigation.navigate('Permissions')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  map: { height: heightPercentageToDP(35) },
  // The raised button stands over the end of the list.
  content: { gap: space.lg, padding: space.lg, paddingBottom: 2 * space.xxl },
}));
