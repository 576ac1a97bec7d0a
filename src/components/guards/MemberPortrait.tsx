import type { Member } from '@guard/core/schemas/member';
import { displayMobile } from '@guard/core/text/mobile';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProtectedPhoto } from '../../hooks/useProtectedPhoto';
import { referencePhotoOf } from '../../redux/endpoints/photos';
import { Avatar } from '../headers/Avatar';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

/** The reference selfie or initials, above the name. */
export function MemberPortrait({ member }: { member: Member }) {
  const { t } = useTranslation('app');
  const photo = useProtectedPhoto(referencePhotoOf(member));
  const standing = [t(`role.${member.role}`), member.employeeNo];
  const contacts = [
    member.mobile && displayMobile(member.mobile),
    member.email,
  ];
  return (
    <Stack gap="sm" style={styles.portrait}>
      <Avatar name={member.fullName} photoUri={photo.uri} size={104} />
      <Stack gap="xs" style={styles.words}>
        <Txt variant="title" align="center">
          {member.fullName}
        </Txt>
        <Txt tone="muted" align="center">
          {standing.filter(Boolean).join(' · ')}
        </Txt>
        <Txt variant="caption" tone="muted" align="center" selectable>
          {contacts.filter(Boolean).join(' · ')}
        </Txt>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center' },
  words: { alignSelf: 'stretch' },
});
