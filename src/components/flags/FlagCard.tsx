import type { Flag } from '@guard/core/schemas/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { iconSize } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Card } from '../cards/Card';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';
import { FlagActions, type FlagMove } from './FlagActions';
import { FlagStateBadge, GpsErrorBadge } from './FlagBadges';
import { FlagHandling } from './FlagHandling';
import { flagLook } from './flagKinds';
import { FlagTiming } from './FlagTiming';
import { SilenceCauseBadge } from './SilenceCause';

interface Props {
  flag: Flag;
  /** Its evidence is open beside the list. */
  isChosen?: boolean;
  onOpen?: (flagId: string) => void;
  onMove?: (move: FlagMove) => void;
}

export const FlagCard = memo(function ({
  flag,
  isChosen,
  onOpen,
  onMove,
}: Props) {
  const { t } = useTranslation('flags');
  const { colors } = useTheme();
  const { icon: Icon, tone: kindTone } = flagLook(flag.kind);
  const isOver =
    flag.state === 'resolved' && (flag.withdrawn || !!flag.closedAt);
  const tone = isOver ? 'neutral' : kindTone;

  return (
    <Card
      bar={tone}
      style={isChosen && { borderColor: colors.text }}
      onPress={onOpen && (() => onOpen(flag.id))}
      footer={
        onMove &&
        flag.state !== 'resolved' && <FlagActions flag={flag} onMove={onMove} />
      }
    >
      <Stack gap="xs">
        <Row>
          <Icon size={iconSize.medium} color={colors[tone].text} aria-hidden />
          <Stack grow>
            <Txt variant="label" tone={tone}>
              {t(`kind.${flag.kind}`)}
            </Txt>
          </Stack>
          <FlagStateBadge flag={flag} />
        </Row>
        <Txt variant="heading">{flag.memberName}</Txt>
        <Txt tone="muted">{flag.postName}</Txt>
        <FlagTiming flag={flag} />
        {flag.withdrawn && (
          <Txt variant="caption">
            {t(`withdrawnFor.${flag.withdrawnReason ?? 'disproved'}`)}
          </Txt>
        )}
        <GpsErrorBadge flag={flag} />
        <SilenceCauseBadge flag={flag} />
        <FlagHandling flag={flag} brief={!!onOpen} />
      </Stack>
    </Card>
  );
});
