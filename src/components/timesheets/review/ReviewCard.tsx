import { displayPesos } from '@guard/core/money/pesos';
import type { Cause } from '@guard/core/schemas/cause';
import type { AfterLock, ReviewItem } from '@guard/core/schemas/statement';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsWide } from '../../../hooks/useIsWide';
import { iconSize, space } from '../../../themes/metrics';
import { useTheme } from '../../../themes/theme';
import { PillButton } from '../../buttons/PillButton';
import { Tappable } from '../../buttons/Tappable';
import { Card } from '../../cards/Card';
import { ClaimStory } from '../../claims/ClaimCard';
import { CheckboxRow } from '../../inputs/ToggleRows';
import { Divider } from '../../layout/Divider';
import { Row, Stack } from '../../layout/Stack';
import { Quote } from '../../text/Quote';
import { Txt } from '../../text/Txt';
import { causeOn } from '../decisions/answering';
import { LineBadges, lineTone } from '../LineBadges';
import { untoldReasonOf } from '../lineFacts';
import { joined, useWording } from '../useWording';
import { isOffered, offerLabel, offersOnCard, type Offer } from './offers';

interface Props {
  item: ReviewItem;
  /** The group that it is shown in. */
  cause: Cause | undefined;
  isLocked: boolean;
  isPicked: boolean;
  onPick: (items: ReviewItem[], isOn: boolean) => void;
  onTake: (offer: Offer, items: ReviewItem[]) => void;
}

export const ReviewCard = memo(function ({
  item,
  cause,
  isLocked,
  isPicked,
  onPick,
  onTake,
}: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { colors } = useTheme();
  const { shiftId, fullName, startAt } = item;
  const name = `${fullName}, ${format.day(startAt)}`;
  const [first, second] = offersOnCard(cause);
  function button(offers: Offer[], variant: 'secondary' | 'quiet') {
    const offer = offers.find(each => isOffered(each, item, isLocked));
    return (
      offer && (
        <PillButton
          variant={variant}
          icon={variant === 'quiet' && offer !== 'untick' ? Check : undefined}
          label={offerLabel(offer)}
          spokenLabel={`${offerLabel(offer)}: ${name}`}
          onPress={() => onTake(offer, [item])}
        />
      )
    );
  }

  return (
    <Card bar={lineTone(item)}>
      <Row gap="xs" style={styles.top}>
        <CheckboxRow
          hideLabel
          label={t('review.select', { name })}
          value={isPicked}
          onChange={isOn => onPick([item], isOn)}
        />
        <Tappable
          role="link"
          onPress={() => navigation.navigate('ShiftStatement', { shiftId })}
          style={styles.link}
        >
          <View style={styles.fill}>
            <Txt variant="heading">{fullName}</Txt>
            <Txt variant="caption" tone="muted">
              {joined(
                format.day(startAt),
                format.timeRange(startAt, item.endAt),
                item.postName,
              )}
            </Txt>
          </View>
          {isWide && <PaidOfScheduled item={item} />}
          <ChevronRight
            size={iconSize.medium}
            color={colors.muted}
            aria-hidden
          />
        </Tappable>
      </Row>
      <Row wrap gap="md" style={styles.body}>
        <Stack gap="sm" style={styles.story}>
          {!isWide && <PaidOfScheduled item={item} />}
          <Story item={item} />
          {cause && <ShareInGroup item={item} cause={cause} />}
        </Stack>
        {/* The list reuses this card, and the keyboard's focus must not pass to another line with it. */}
        <Row key={item.id} wrap style={styles.buttons}>
          {button(first, 'secondary')}
          {button(second, 'quiet')}
        </Row>
      </Row>
    </Card>
  );
});

const lockedMinOf = ({ paidMin, differenceMin }: AfterLock) =>
  paidMin - differenceMin;

function PaidOfScheduled({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { afterLock, paidMin, scheduledMin } = item;
  return (
    <Txt variant="label">
      {t(scheduledMin > 0 ? 'review.paidOf' : 'review.paid', {
        paid: format.minutes(afterLock ? lockedMinOf(afterLock) : paidMin),
        scheduled: format.minutes(scheduledMin),
      })}
    </Txt>
  );
}

/** What an answer in this group covers, and what it leaves. */
function ShareInGroup({ item, cause }: { item: ReviewItem; cause: Cause }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const own = causeOn(item, cause);
  const others = item.causes
    .filter(each => each !== own)
    .map(each => t(`group.${each.cause}`));
  return (
    <>
      {!!own?.minutes && (
        <Txt variant="label">
          {t('review.inGroup', {
            time: format.minutes(own.minutes),
            amount: displayPesos(own.pay),
          })}
        </Txt>
      )}
      {others.length > 0 && (
        <Txt variant="caption" tone="warn">
          {t('review.alsoIn', { groups: others.join('; ') })}
        </Txt>
      )}
    </>
  );
}

function Story({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('timesheets');
  const wording = useWording();
  const since =
    item.afterLock &&
    wording.afterLock(item.paidMin, lockedMinOf(item.afterLock));
  const granted = item.overrideKind === 'claims' ? 'accepted' : 'givenBack';
  return (
    <>
      {since && <Txt tone="warn">{since}</Txt>}
      {item.deductions.map(deduction => (
        <Txt
          key={`${deduction.kind} ${deduction.from}`}
          tone={deduction.givenBack ? 'muted' : 'plain'}
        >
          {deduction.givenBack
            ? t(`deduction.${granted}`, {
                sentence: wording.deduction(deduction),
              })
            : wording.deduction(deduction)}
        </Txt>
      ))}
      <LineBadges line={item} withoutDeductions forReview />
      {item.notes.map(({ flagId, note, explanation }) => (
        <Fragment key={flagId}>
          <Quote by={t('said.commander')} words={note} />
          <Quote by={t('said.guard')} words={explanation} />
        </Fragment>
      ))}
      <Quote by={t('said.commander')} words={item.endNote} />
      <Quote by={t('said.hr')} words={untoldReasonOf(item)} />
      {item.claims.map(claim => (
        <Fragment key={claim.id}>
          <Divider />
          <ClaimStory claim={claim} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -space.sm, marginLeft: -space.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  body: { alignItems: 'flex-end' },
  story: { flexGrow: 1, flexShrink: 1, flexBasis: 360, alignSelf: 'center' },
  buttons: { flexShrink: 1 },
});
