import { evidenceCalls } from '@guard/core/api/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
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

export const selfieOf = (id: string): PhotoSource => ({
  call: evidenceCalls.selfie,
  id,
});

export function FacePhotos({ children }: { children: ReactNode }) {
  return <View style={useStyles().photos}>{children}</View>;
}

interface Props {
  source?: PhotoSource;
  caption: string;
  badge?: ReactNode;
}

/** One of `FacePhotos`. */
export function FacePhoto({ source, caption, badge }: Props) {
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
      {badge && <View style={styles.badge}>{badge}</View>}
    </Stack>
  );
}

export function ReferencePhoto(props: { memberId: string; caption: string }) {
  const { memberId, caption } = props;
  const self = useSession().member;
  // A guard may see their own photos, but may not look members up.
  const lookup = membersApi.useMemberQuery(
    { params: { id: memberId } },
    { skip: memberId === self.id },
  );
  const member = memberId === self.id ? self : lookup.currentData;
  return member ? (
    <FacePhoto source={referencePhotoOf(member)} caption={caption} />
  ) : (
    <Pending error={lookup.error} onRetry={lookup.refetch} />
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
  badge: { alignSelf: 'center', maxWidth: '100%' },
}));
