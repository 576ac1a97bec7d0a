import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { ReferenceGrid } from '../../components/faces/ReferenceGrid';
import { useDecideFaces } from '../../components/faces/useDecideFaces';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { CheckboxRow } from '../../components/inputs/ToggleRows';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Row, Stack } from '../../components/layout/Stack';
import { Txt } from '../../components/text/Txt';
import { facesApi } from '../../redux/endpoints/faces';

const FACES_PER_SHEET = 24;

/** The contact sheet of provisional references. It fills up again as they are confirmed. */
export function ConfirmFacesScreen() {
  const { t } = useTranslation('faces');
  const [cursor, setCursor] = useState<string>();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const { decide, deciding, error } = useDecideFaces();
  const query = facesApi.useProvisionalFacesQuery({
    query: { cursor, limit: FACES_PER_SHEET },
  });
  const { items = [], nextCursor } = query.currentData ?? {};
  const idsOf = (faces: typeof items) =>
    faces.flatMap(face => face.eventId ?? []);
  const eventIds = idsOf(items).filter(id => tickedIds.includes(id));
  // One that later selfies do not match is ticked only by hand.
  const undisputed = idsOf(items.filter(face => face.mismatches === 0));

  return (
    <ScreenFrame
      width="wide"
      header={<ScreenHeader back title={t('sheet.title')} />}
      footer={
        items.length > 0 && (
          <>
            <FailureNotice error={error} />
            <Row>
              <PillButton
                variant="secondary"
                label={t('sheet.tickAll')}
                disabled={undisputed.length === 0}
                onPress={() => setTickedIds([...eventIds, ...undisputed])}
              />
              <Stack grow>
                <PillButton
                  label={t('sheet.confirm', { ticked: eventIds.length })}
                  disabled={eventIds.length === 0}
                  busy={deciding}
                  onPress={() =>
                    decide({ eventIds, isGuard: true }).catch(() => {})
                  }
                />
              </Stack>
            </Row>
          </>
        )
      }
    >
      {!query.currentData && (
        <Pending error={query.error} onRetry={query.refetch} />
      )}
      {query.currentData && items.length === 0 && (
        <EmptyState
          icon={ScanFace}
          title={t('sheet.emptyTitle')}
          message={t('sheet.emptyMessage')}
        />
      )}
      {items.length > 0 && <Txt tone="muted">{t('sheet.intro')}</Txt>}
      <ReferenceGrid
        references={items}
        captionOf={face => [face.fullName, face.employeeNo].join('\n').trim()}
        renderAction={id => (
          <CheckboxRow
            label={t('guard.action')}
            value={tickedIds.includes(id)}
            onChange={on =>
              setTickedIds(
                on ? [...eventIds, id] : eventIds.filter(each => each !== id),
              )
            }
          />
        )}
      />
      {!!(nextCursor ?? cursor) && (
        <PillButton
          variant="secondary"
          label={t(nextCursor ? 'sheet.next' : 'sheet.first')}
          onPress={() => setCursor(nextCursor ?? undefined)}
        />
      )}
    </ScreenFrame>
  );
}
