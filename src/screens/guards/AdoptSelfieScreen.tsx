import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { ClockInSelfieCard } from '../../components/guards/ClockInSelfieCard';
import { useSaveReferenceSelfie } from '../../components/guards/useSaveReferenceSelfie';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { DataList } from '../../components/lists/DataList';
import { Txt } from '../../components/text/Txt';
import type { ScreenProps } from '../../constants/routes';
import {
  LOOK_BACK_DAYS,
  useClockInSelfiesQuery,
} from '../../redux/endpoints/clockInSelfies';

export function AdoptSelfieScreen({ route }: ScreenProps<'AdoptSelfie'>) {
  const { t } = useTranslation('guards');
  const { memberId } = route.params;
  const selfies = useClockInSelfiesQuery(memberId);
  const { save, saving, error } = useSaveReferenceSelfie(memberId);

  return (
    <ScreenFrame
      scroll={false}
      header={<ScreenHeader back title={t('selfie.adopt')} />}
      footer={error && <FailureNotice error={error} />}
    >
      <DataList
        items={selfies.currentData}
        keyOf={selfie => selfie.eventId}
        renderItem={selfie => (
          <ClockInSelfieCard
            selfie={selfie}
            disabled={saving}
            onUse={() => save({ eventId: selfie.eventId })}
          />
        )}
        header={<Txt tone="muted">{t('selfie.adoptInstructions')}</Txt>}
        empty={{
          icon: Images,
          title: t('selfie.noClockIns', { days: LOOK_BACK_DAYS }),
          message: t('selfie.noClockInsHint'),
        }}
        error={selfies.error}
        onRefresh={selfies.refetch}
      />
    </ScreenFrame>
  );
}
