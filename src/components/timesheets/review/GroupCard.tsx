import { displayPesos } from '@guard/core/money/pesos';
import { ruleOf, type CauseGroup } from '@guard/core/schemas/cause';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsWide } from '../../../hooks/useIsWide';
import { iconSize, space } from '../../../themes/metrics';
import { themedStyles, useTheme } from '../../../themes/theme';
import { PillButton } from '../../buttons/PillButton';
import { Tappable } from '../../buttons/Tappable';
import { Card } from '../../cards/Card';
import { Txt } from '../../text/Txt';
import { labelOf, type Answering } from '../decisions/answering';
import { joined } from '../useWording';

interface Props {
  group: CauseGroup;
  isBusy: boolean;
  onOpen: () => void;
  onAnswer: (answering: Answering) => void;
}

export function GroupCard({ group, isBusy, onOpen, onAnswer }: Props) {
  const { t } = useTranslation(['timesheets', 'app']);
  const format = useFormat();
  const isWide = useIsWide();
  const styles = useStyles();
  const { colors } = useTheme();
  const { cause, lines, minutes, pay } = group;
  const { about, usual } = ruleOf(cause);
  const title = t(`group.${cause}`);
  const answering = usual && { cause, answer: usual };
  const label = answering ? labelOf(answering) : t('review.read');

  const stake = minutes > 0 && (
    <View style={isWide ? styles.stakeBeside : styles.stakeBelow}>
      <Txt variant="heading" style={styles.figure}>
        {displayPesos(pay)}
      </Txt>
      <Txt variant="caption" tone="muted">
        {joined(format.minutes(minutes), t(`review.stake.${about}`))}
      </Txt>
    </View>
  );

  return (
    <Card bar={!usual ? 'warn' : usual === 'pay' ? 'good' : 'neutral'}>
      <View style={[styles.parts, isWide && styles.row]}>
        <Tappable
          role="link"
          onPress={onOpen}
          style={[styles.parts, styles.row, isWide && styles.fill]}
        >
          <View style={isWide ? styles.wideCount : styles.count}>
            <Txt variant={isWide ? 'display' : 'title'}>{lines}</Txt>
            <Txt variant="caption" tone="muted">
              {t('review.lines', { count: lines })}
            </Txt>
          </View>
          <View style={styles.words}>
            <Txt variant="heading">{title}</Txt>
            <Txt variant="caption" tone="muted">
              {t(`groupMeans.${cause}`, t('app:unknownMeaning'))}
            </Txt>
            {!isWide && stake}
          </View>
          {isWide && stake}
          <ChevronRight
            size={iconSize.medium}
            color={colors.muted}
            aria-hidden
          />
        </Tappable>
        <PillButton
          variant={usual === 'pay' ? 'primary' : 'secondary'}
          label={label}
          spokenLabel={`${label}: ${title}`}
          busy={isBusy}
          onPress={answering ? () => onAnswer(answering) : onOpen}
          style={isWide && styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  parts: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  count: { minWidth: 36, alignItems: 'center' },
  wideCount: { minWidth: 60, alignItems: 'center' },
  words: {
    flex: 1,
    paddingLeft: space.md,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  stakeBeside: { alignItems: 'flex-end' },
  stakeBelow: { marginTop: space.sm },
  figure: { fontVariant: ['tabular-nums'] },
  button: { width: 168 },
}));
