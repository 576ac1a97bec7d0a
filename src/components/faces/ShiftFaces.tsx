import type { FaceComparison } from '@guard/core/schemas/face';
import type { Flag } from '@guard/core/schemas/flag';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { FailureNotice } from '../feedback/FailureNotice';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { FaceBadge } from './FaceBadge';
import { FaceCard } from './FaceCard';
import { useShiftFaces } from './useShiftFaces';

interface Props {
  shift: { shiftId: string; memberId: string; fullName: string };
}

function FaceCards({
  shift: { shiftId, memberId, fullName },
  only,
}: Props & { only: (face: FaceComparison) => boolean }) {
  const { faces, error, refetch } = useShiftFaces(shiftId);
  return (
    <>
      <FailureNotice error={error} onRetry={refetch} />
      {faces.filter(only).map(face => (
        <FaceCard
          key={face.eventId}
          face={face}
          memberId={memberId}
          name={fullName}
        />
      ))}
    </>
  );
}

export const FlaggedFace = ({ flag }: { flag: Flag }) =>
  flag.kind === 'face_mismatch' && (
    <FaceCards
      shift={{ ...flag, fullName: flag.memberName }}
      only={face => face.at === flag.openedAt}
    />
  );

/** For staff, each of a shift's selfies that did not pass. */
export function UnmatchedFaces({ shift }: Props) {
  return (
    useSession().member.role !== 'guard' && (
      <FaceCards
        shift={shift}
        only={({ result }) => result !== null && result !== 'same'}
      />
    )
  );
}

export function LatestFace({ shift }: Props) {
  const { t } = useTranslation('faces');
  const format = useFormat();
  const face = useShiftFaces(shift.shiftId).faces.at(-1);
  return (
    face && (
      <>
        <Row>
          <Stack grow>
            <Txt tone="muted">
              {t('latest', { time: format.time(face.at) })}
            </Txt>
          </Stack>
          <FaceBadge face={face} />
        </Row>
        <UnmatchedFaces shift={shift} />
      </>
    )
  );
}
