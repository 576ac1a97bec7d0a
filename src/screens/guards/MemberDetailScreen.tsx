import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pending } from '../../components/feedback/Pending';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { MemberActions } from '../../components/members/MemberActions';
import { MemberBadges } from '../../components/members/MemberBadges';
import { MemberPortrait } from '../../components/members/MemberPortrait';
import { PayTermsCard } from '../../components/members/PayTermsCard';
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
          {member.role === 'guard' && <PayTermsCard member={member} />}
          <MemberActions member={member} />
        </>
      ) : (
        <Pending error={error} onRetry={refetch} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
