import type { AttendanceEvent } from '@guard/core/schemas/attendanceEvent';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { FaceBadge } from '../faces/FaceBadge';
import {
  FacePhoto,
  FacePhotos,
  ReferencePhoto,
  selfieOf,
} from '../faces/FacePhoto';
import { useShiftFaces } from '../faces/useShiftFaces';

interface Props {
  memberId: string;
  events: readonly AttendanceEvent[];
}

/** Selfies beside the guard's reference photo, each with how it compared. */
export function SelfieComparison({ memberId, events }: Props) {
  const { t } = useTranslation('flags');
  return (
    <FacePhotos>
      <ReferencePhoto memberId={memberId} caption={t('referencePhoto')} />
      {events.map(event => (
        <Selfie key={event.id} event={event} />
      ))}
    </FacePhotos>
  );
}

function Selfie({
  event: { id, shiftId, kind, at },
}: {
  event: AttendanceEvent;
}) {
  const { t } = useTranslation('flags');
  const format = useFormat();
  const face = useShiftFaces(shiftId).faces.find(each => each.eventId === id);
  return (
    <FacePhoto
      source={selfieOf(id)}
      caption={t(`selfie.${kind}`, { time: format.time(at) })}
      badge={face && <FaceBadge face={face} />}
    />
  );
}
