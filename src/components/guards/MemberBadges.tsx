import type { Member } from '@guard/core/schemas/member';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Row } from '../layout/Stack';
import { Badge } from '../text/Badge';

function gapsOf(member: Member) {
  if (!member.active) {
    return ['deactivated'] as const;
  }
  const needsSelfie = member.role === 'guard' && !member.referencePhotoPath;
  return [
    ...(member.hasPassword ? [] : (['notJoined'] as const)),
    ...(needsSelfie ? (['noSelfie'] as const) : []),
  ];
}

/** What still stands between a member and work. Nothing is drawn when all is well. */
export function MemberBadges({
  member,
  style,
}: { member: Member } & Pick<ViewProps, 'style'>) {
  const { t } = useTranslation('guards');
  const gaps = gapsOf(member);
  return (
    gaps.length > 0 && (
      <Row wrap gap="xs" style={style}>
        {gaps.map(gap => (
          <Badge
            key={gap}
            label={t(`badge.${gap}`)}
            tone={gap === 'notJoined' ? 'warn' : 'neutral'}
          />
        ))}
      </Row>
    )
  );
}
