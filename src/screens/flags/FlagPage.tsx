import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../../components/buttons/CallButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { FlaggedFace } from '../../components/faces/ShiftFaces';
import { Notice } from '../../components/feedback/Notice';
import { Pending } from '../../components/feedback/Pending';
import { FlagActions, type FlagMove } from '../../components/flags/FlagActions';
import { FlagCard } from '../../components/flags/FlagCard';
import { FlagPlace, FlagSelfies } from '../../components/flags/FlagEvidence';
import { FlagMoveDialog } from '../../components/flags/FlagMoveDialog';
import { FlagShift } from '../../components/flags/FlagShift';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { PhoneSharers } from '../../components/presence/PhoneSharers';
import { ShiftChecks } from '../../components/presence/ShiftChecks';
import { Txt } from '../../components/text/Txt';
import { useCanCommand } from '../../hooks/useCanCommand';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { flagsApi } from '../../redux/endpoints/flags';

/** A flag with its evidence and actions: a screen of its own, or beside the list. */
export function FlagPage(props: { flagId: string; header?: ReactNode }) {
  const { t } = useTranslation(['flags', 'app']);
  const navigation = useNavigation();
  const canCommand = useCanCommand();
  const [move, setMove] = useState<FlagMove>();
  const query = flagsApi.useFlagQuery({ params: { id: props.flagId } });
  useRefetchOnFlagChange(query);
  const flag = query.currentData;

  return (
    <ScreenFrame
      header={props.header}
      footer={
        flag &&
        canCommand &&
        !flag.withdrawn && <FlagActions flag={flag} onMove={setMove} />
      }
    >
      {flag ? (
        <>
          <FlagCard flag={flag} />
          {!flag.withdrawn && (
            <Txt tone="muted">
              {t(`means.${flag.kind}`, t('app:unknownMeaning'))}
            </Txt>
          )}
          {flag.possiblyGpsError && !flag.withdrawn && (
            <Notice tone="warn" message={t('gpsErrorMeans')} />
          )}
          <FlaggedFace flag={flag} />
          <CallButton memberId={flag.memberId} />
          <FlagShift flag={flag} />
          {flag.kind === 'missed_check' && (
            <ShiftChecks shiftId={flag.shiftId} />
          )}
          <FlagSelfies flag={flag} />
          {flag.kind === 'shared_device' && (
            <PhoneSharers shiftId={flag.shiftId} withSelfies />
          )}
          <FlagPlace key={flag.id} flag={flag} />
          {canCommand && (
            <MenuRow
              icon={CalendarClock}
              label={t('openShift')}
              detail={t('openShiftDetail')}
              onPress={() =>
                navigation.navigate('ShiftForm', { shiftId: flag.shiftId })
              }
            />
          )}
        </>
      ) : (
        <Pending error={query.error} onRetry={query.refetch} />
      )}
      {move && <FlagMoveDialog {...move} onClose={() => setMove(undefined)} />}
    </ScreenFrame>
  );
}
