import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MemberFaces } from '../../components/faces/MemberFaces';
import { Pending } from '../../components/feedback/Pending';
import { MemberActions } from '../../components/guards/MemberActions';
import { MemberBadges } from '../../components/guards/MemberBadges';
import { MemberPortrait } from '../../components/guards/MemberPortrait';
import { PayTermsCard } from '../../components/guards/PayTermsCard';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import type { ScreenProps } from '../../constants/routes';
import { membersApi } from '../../redux/endpoints/members';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation('guards');
  const {
    currentData: member,
    error,
    refetch,
  } = membersApi.useMemberQuery({ params: { id: route.params.memberId } });

  return (
    <ScreenFrame header={<ScreenHeader back title={t('detail.title')} />}>
      {member ? (
        <>
          <MemberPortrait member={member} />
          <MemberBadges member={member} style={styles.centred} />
          {member.role === 'guard' && <PayTermsCard memberId={member.id} />}
          <MemberFaces member={member} />
          <MemberActions member={member} />
        </>
      ) : (
        <Pending error={error} onRetry={refetch} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
