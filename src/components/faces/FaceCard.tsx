import type { FaceComparison } from '@guard/core/schemas/face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { PillButton } from '../buttons/PillButton';
import { Card } from '../cards/Card';
import { Txt } from '../text/Txt';
import { FaceDialog, type FaceQuestion } from './FaceDialog';
import { FacePhoto, FacePhotos, ReferencePhoto, selfieOf } from './FacePhoto';

interface Props {
  face: FaceComparison;
  memberId: string;
  name: string;
}

/** A selfie beside the guard's reference photo, for staff to decide on. */
export function FaceCard({ face, memberId, name }: Props) {
  const { t } = useTranslation(['faces', 'flags']);
  const format = useFormat();
  const [question, setQuestion] = useState<FaceQuestion>();
  const { eventId, result, resembles, decision } = face;
  const tone = (decision?.isGuard ?? result === 'same') ? 'good' : 'warn';

  const ask = (isGuard: boolean) =>
    setQuestion({
      eventId,
      name,
      isGuard,
      overrule: decision !== null,
      isUnclear: result === 'no_face' || result === 'too_dark',
    });

  return (
    <Card
      bar={tone}
      footer={[true, false]
        .filter(isGuard => isGuard !== decision?.isGuard)
        .map(isGuard => (
          <PillButton
            key={String(isGuard)}
            variant={decision ? 'quiet' : 'secondary'}
            label={t(isGuard ? 'guard.action' : 'notGuard.action')}
            onPress={() => ask(isGuard)}
            style={styles.action}
          />
        ))}
    >
      <Txt variant="label" tone={tone}>
        {decision
          ? t(decision.isGuard ? 'guard.by' : 'notGuard.by', {
              name: decision.byName,
            })
          : t(result ? `result.${result}` : 'waiting')}
      </Txt>
      <FacePhotos>
        <ReferencePhoto
          memberId={memberId}
          caption={t('referenceOf', { name })}
        />
        <FacePhoto
          source={selfieOf(eventId)}
          caption={t(`flags:selfie.${face.kind}`, {
            time: format.time(face.at),
          })}
        />
        {resembles && !decision?.isGuard && (
          <ReferencePhoto
            memberId={resembles.memberId}
            caption={t('resembles', { name: resembles.fullName })}
          />
        )}
      </FacePhotos>
      {face.provisional && !decision && (
        <Txt variant="caption">{t('provisionalMayBeWrong')}</Txt>
      )}
      {question && (
        <FaceDialog {...question} onClose={() => setQuestion(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
