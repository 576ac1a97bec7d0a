import { evidenceCalls } from '@guard/core/api/evidence';
import type { AttendanceEvent } from '@guard/core/schemas/attendanceEvent';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useProtectedPhoto } from '../../hooks/useProtectedPhoto';
import { useSession } from '../../hooks/useSession';
import { membersApi } from '../../redux/endpoints/members';
import {
  referencePhotoOf,
  type PhotoSource,
} from '../../redux/endpoints/photos';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Pending } from '../feedback/Pending';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

interface Props {
  memberId: string;
  events: readonly Pick<AttendanceEvent, 'id' | 'kind' | 'at'>[];
}

/** Selfies beside the guard's reference photo, to compare by eye. */
export function SelfieComparison({ memberId, events }: Props) {
  const { t } = useTranslation('flags');
  const styles = useStyles();
  const format = useFormat();
  const self = useSession().member;
  // A guard may see their own photos, but may not look members up.
  const lookup = membersApi.useMemberQuery(
    { params: { id: memberId } },
    { skip: memberId === self.id },
  );
  const member = memberId === self.id ? self : lookup.currentData;
  if (!member) {
    return <Pending error={lookup.error} onRetry={lookup.refetch} />;
  }
  return (
    <View style={styles.photos}>
      <Photo source={referencePhotoOf(member)} caption={t('referencePhoto')} />
      {events.map(({ id, kind, at }) => (
        <Photo
          key={id}
          source={{ call: evidenceCalls.selfie, id }}
          caption={t(`selfie.${kind}`, { time: format.time(at) })}
        />
      ))}
    </View>
  );
}

function Photo({ source, caption }: { source?: PhotoSource; caption: string }) {
  const { t } = useTranslation('flags');
  const styles = useStyles();
  const { uri, error, refetch } = useProtectedPhoto(source);
  return (
    <Stack gap="xs" style={styles.photo}>
      {error ? (
        <Pending error={error} onRetry={refetch} />
      ) : (
        <View style={styles.frame}>
          {uri && (
            <Image
              source={{ uri }}
              alt={caption}
              aria-label={caption}
              style={StyleSheet.absoluteFill}
            />
          )}
          {source && !uri && <Pending />}
          {!source && (
            <Txt variant="caption" tone="muted" align="center">
              {t('noReferencePhoto')}
            </Txt>
          )}
        </View>
      )}
      <Txt variant="caption" tone="muted" align="center">
        {caption}
      </Txt>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  photo: { flexBasis: 88, flexGrow: 1, maxWidth: 190 },
  frame: {
    aspectRatio: 3 / 4,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
