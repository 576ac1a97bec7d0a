import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { useSession } from '../../hooks/useSession';
import { presenceApi } from '../../redux/endpoints/presence';
import {
  FacePhoto,
  FacePhotos,
  ReferencePhoto,
  selfieOf,
} from '../faces/FacePhoto';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';

const MOST_SHOWN = 5;

interface Props {
  shiftId: string;
  withSelfies?: boolean;
}

/** Tells staff who else was on duty on the phone that clocked in to a shift. */
export function PhoneSharers({ shiftId, withSelfies }: Props) {
  const { t } = useTranslation(['presence', 'flags']);
  const format = useFormat();
  const query = presenceApi.usePhoneSharersQuery(
    { params: { id: shiftId }, query: { limit: MOST_SHOWN } },
    { skip: useSession().member.role === 'guard' },
  );
  useRefetchOnFlagChange(query);
  return query.currentData?.items.map(
    ({ eventId: id, at, memberId, memberName: name, postName: post }) => (
      <Stack key={id}>
        <Notice
          tone="warn"
          icon={Users}
          title={t('shared.title', { name })}
          message={t('shared.message', { post, time: format.time(at) })}
        />
        {withSelfies && (
          <FacePhotos>
            <ReferencePhoto
              memberId={memberId}
              caption={t('flags:referencePhoto')}
            />
            <FacePhoto
              source={selfieOf(id)}
              caption={t('flags:selfie.clock_in', { time: format.time(at) })}
            />
          </FacePhotos>
        )}
      </Stack>
    ),
  );
}
