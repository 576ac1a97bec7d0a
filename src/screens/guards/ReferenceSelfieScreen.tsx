import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { SelfieCamera } from '../../components/camera/SelfieCamera';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { useSaveReferenceSelfie } from '../../components/guards/useSaveReferenceSelfie';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Txt } from '../../components/text/Txt';
import type { ScreenProps } from '../../constants/routes';
import { jpegUri } from '../../redux/endpoints/photos';
import { radius } from '../../themes/metrics';

export function ReferenceSelfieScreen({
  route,
}: ScreenProps<'ReferenceSelfie'>) {
  const { t } = useTranslation('guards');
  const { save, saving, error } = useSaveReferenceSelfie(route.params.memberId);
  const [photoBase64, setPhoto] = useState<string>();
  const [fault, setFault] = useState<'denied' | 'unavailable'>();

  return (
    <ScreenFrame header={<ScreenHeader back title={t('selfie.take')} />}>
      <Txt tone="muted">{t('selfie.instructions')}</Txt>
      <FailureNotice
        error={fault && t(`selfie.${fault}`)}
        onRetry={() => setFault(undefined)}
      />
      {!fault && !photoBase64 && (
        <View style={styles.camera}>
          <SelfieCamera onCaptured={setPhoto} onError={setFault} />
        </View>
      )}
      {!!photoBase64 && (
        <>
          <Image
            source={{ uri: jpegUri(photoBase64) }}
            alt={t('selfie.preview')}
            style={styles.preview}
          />
          <FailureNotice error={error} />
          <PillButton
            label={t('selfie.use')}
            busy={saving}
            onPress={() => save({ photoBase64 })}
          />
          <PillButton
            variant="secondary"
            label={t('selfie.retake')}
            onPress={() => setPhoto(undefined)}
          />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  camera: { height: 440 },
  preview: {
    alignSelf: 'center',
    width: 270,
    height: 360,
    borderRadius: radius.card,
  },
});
