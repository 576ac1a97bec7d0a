import { answerDueAt } from '@guard/core/judge/presence';
import type { PresenceCheck } from '@guard/core/schemas/presence';
import { withFallback } from '@guard/core/schemas/tolerant';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../themes/colors';
import { iconSize } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Row, Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

const LOOKS: Record<PresenceCheck['state'], [LucideIcon, Tone]> = {
  asked: [Hourglass, 'neutral'],
  shown: [BellRing, 'warn'],
  answered: [CircleCheck, 'good'],
  missed: [BellOff, 'warn'],
  lapsed: [Bell, 'neutral'],
};
const lookOf = withFallback(LOOKS, LOOKS.lapsed);

export function CheckRow({ check }: { check: PresenceCheck }) {
  const { t } = useTranslation('presence');
  const { time } = useFormat();
  const { colors } = useTheme();
  const { state, askedAt, askedByName: name, shownAt, answeredAt } = check;
  const [Icon, tone] = lookOf(state);
  const story = [
    askedAt && t('story.asked', { name, time: time(askedAt) }),
    state === 'asked' && t('story.onItsWay'),
    shownAt && t('story.shown', { time: time(shownAt) }),
    shownAt &&
      state === 'shown' &&
      t('story.due', {
        time: time(answerDueAt({ shownAt: Date.parse(shownAt) })),
      }),
    answeredAt && t('story.answered', { time: time(answeredAt) }),
  ];
  return (
    <Row gap="md" accessible role="status">
      <Icon size={iconSize.medium} color={colors[tone].text} aria-hidden />
      <Stack gap="xs" grow>
        <Txt variant="label" tone={tone}>
          {t(
            state === 'missed' && answeredAt
              ? 'answeredLate'
              : `state.${state}`,
          )}
        </Txt>
        <Txt variant="caption" tone="muted">
          {story.filter(Boolean).join(' ')}
        </Txt>
      </Stack>
    </Row>
  );
}
