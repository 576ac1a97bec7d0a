import { evidenceCalls } from '@guard/core/api/evidence';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useProtectedPhoto } from '../../hooks/useProtectedPhoto';
import type { ClockInSelfie } from '../../redux/endpoints/clockInSelfies';
import { radius } from '../../themes/metrics';
import { PillButton } from '../buttons/PillButton';
import { Card } from '../cards/Card';
import { Pending } from '../feedback/Pending';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

interface Props {
  selfie: ClockInSelfie;
  disabled: boolean;
  onUse: () => void;
}

export function ClockInSelfieCard({ selfie, disabled, onUse }: Props) {
  const { t } = useTranslation('guards');
  const when = useFormat().dateTime(selfie.at);
  const { uri, error, refetch } = useProtectedPhoto({
    call: evidenceCalls.selfie,
    id: selfie.eventId,
  });
  return (
    <Card>
      {uri ? (
        <Row gap="lg">
          <Image
            source={{ uri }}
            alt={t('selfie.takenAt', { when })}
            style={styles.photo}
          />
          <Stack grow gap="sm" style={styles.words}>
            <Txt variant="label">{when}</Txt>
            <Txt variant="caption" tone="muted">
              {selfie.postName}
            </Txt>
            <PillButton
              variant="secondary"
              label={t('selfie.use')}
              disabled={disabled}
              onPress={onUse}
            />
          </Stack>
        </Row>
      ) : (
        <Pending error={error} onRetry={refetch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 105, height: 140, borderRadius: radius.small },
  words: { alignItems: 'flex-start' },
});
