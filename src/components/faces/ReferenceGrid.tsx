import type { FaceReference } from '@guard/core/schemas/face';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../buttons/PillButton';
import { Stack } from '../layout/Stack';
import { Badge } from '../text/Badge';
import { FaceDialog, type FaceQuestion } from './FaceDialog';
import { FacePhoto, FacePhotos, selfieOf } from './FacePhoto';

interface Props {
  references: FaceReference[];
  captionOf: (reference: FaceReference) => string;
  /** How it is confirmed. */
  renderAction: (eventId: string, reference: FaceReference) => ReactNode;
}

/** Those that are selfies. Each can be found not to be its guard. */
export function ReferenceGrid({ references, captionOf, renderAction }: Props) {
  const { t } = useTranslation('faces');
  const [question, setQuestion] = useState<FaceQuestion>();

  function tileOf(reference: FaceReference) {
    const { eventId, fullName: name, mismatches: count } = reference;
    const overrule = !reference.provisional;
    return (
      eventId && (
        <Stack
          key={eventId}
          gap="xs"
          role="group"
          aria-label={name}
          style={styles.tile}
        >
          <Stack style={styles.picture}>
            <FacePhotos>
              <FacePhoto
                source={selfieOf(eventId)}
                caption={captionOf(reference)}
                badge={
                  count > 0 && (
                    <Badge tone="warn" label={t('mismatches', { count })} />
                  )
                }
              />
            </FacePhotos>
          </Stack>
          {renderAction(eventId, reference)}
          <PillButton
            variant="secondary"
            label={t('notGuard.action')}
            onPress={() =>
              setQuestion({ eventId, name, isGuard: false, overrule })
            }
          />
        </Stack>
      )
    );
  }

  return (
    <FacePhotos>
      {references.map(tileOf)}
      {question && (
        <FaceDialog {...question} onClose={() => setQuestion(undefined)} />
      )}
    </FacePhotos>
  );
}

const styles = StyleSheet.create({
  // Two fit side by side on a phone.
  tile: { width: 170, maxWidth: '47.5%' },
  picture: { flexGrow: 1 },
});
