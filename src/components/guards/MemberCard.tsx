import { displayPesos } from '@guard/core/money/pesos';
import type { Member } from '@guard/core/schemas/member';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../cards/Card';
import { Avatar } from '../headers/Avatar';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { MemberBadges } from './MemberBadges';

export const MemberCard = memo(({ member }: { member: Member }) => {
  const { t } = useTranslation(['guards', 'app']);
  const navigation = useNavigation();
  const { id, role, fullName, email, employeeNo, hourlyRate } = member;
  const facts =
    role === 'guard' && hourlyRate
      ? [employeeNo, t('perHour', { rate: displayPesos(hourlyRate) })]
      : [t(`app:role.${role}`), email];
  return (
    <Card onPress={() => navigation.navigate('MemberDetail', { memberId: id })}>
      <Row gap="md">
        <Avatar name={fullName} />
        <Stack grow gap="xs">
          <Txt variant="label">{fullName}</Txt>
          <Txt variant="caption" tone="muted">
            {facts.join(' · ')}
          </Txt>
          <MemberBadges member={member} />
        </Stack>
      </Row>
    </Card>
  );
});
