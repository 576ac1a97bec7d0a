import type { Member } from '@guard/core/schemas/member';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { facesApi } from '../../redux/endpoints/faces';
import { PillButton } from '../buttons/PillButton';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { Section } from '../layout/Section';
import { FaceDialog, type FaceQuestion } from './FaceDialog';
import { ReferenceGrid } from './ReferenceGrid';

/** The selfies among a guard's references, and a warning if their photo is of no use. */
export function MemberFaces({ member: { id, fullName } }: { member: Member }) {
  const { t } = useTranslation('faces');
  const [question, setQuestion] = useState<FaceQuestion>();
  const query = facesApi.useFaceReferencesQuery({ params: { id } });
  const references = query.currentData?.items ?? [];
  return (
    <>
      <FailureNotice error={query.error} onRetry={query.refetch} />
      {references.some(each => each.unusable) && (
        <Notice tone="warn" message={t('unusable')} />
      )}
      {references.some(each => each.eventId) && (
        <Section title={t('references')}>
          <ReferenceGrid
            references={references}
            captionOf={each =>
              t(each.provisional ? 'unconfirmed' : 'guard.badge')
            }
            renderAction={(eventId, { provisional }) =>
              provisional && (
                <PillButton
                  variant="quiet"
                  label={t('guard.action')}
                  onPress={() =>
                    setQuestion({ eventId, name: fullName, isGuard: true })
                  }
                />
              )
            }
          />
        </Section>
      )}
      {question && (
        <FaceDialog {...question} onClose={() => setQuestion(undefined)} />
      )}
    </>
  );
}
