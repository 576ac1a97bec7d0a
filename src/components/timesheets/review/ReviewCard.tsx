import type { ReviewItem } from '@guard/core/schemas/statement';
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
import { CheckboxRow } from '../../inputs/ToggleRows';
import { Row, Stack } from '../../layout/Stack';
import { Txt } from '../../text/Txt';
import { AfterLockNotice } from '../AfterLockNotice';
import { returnableOf } from '../decisions/useDecisions';
import { LineBadges, lineTone } from '../LineBadges';
import { Quote } from '../../text/Quote';
import { joined, useWording } from '../useWording';

export type Decision = 'tick' | 'giveBack' | 'override' | 'settle';

interface Props {
  item: ReviewItem;
  isLocked: boolean;
  isPicked: boolean;
  onPick: (item: ReviewItem, isOn: boolean) => void;
  onDecide: (item: ReviewItem, decision: Decision) => void;
}

export const ReviewCard = memo(function ({
  item,
  isLocked,
  isPicked,
  onPick,
  onDecide,
}: Props) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { colors } = useTheme();
  const { shiftId, fullName, startAt, needsReview } = item;
  const name = `${fullName}, ${format.day(startAt)}`;
  const button = (label: string, decision: Decision) => ({
    label,
    spokenLabel: `${label}: ${name}`,
    onPress: () => onDecide(item, decision),
  });

  return (
    <Card bar={lineTone(item)}>
      <Row gap="xs" style={[styles.top, !isLocked && styles.withBox]}>
        {!isLocked && (
          <CheckboxRow
            hideLabel
            label={t('review.select', { name })}
            value={isPicked}
            onChange={isOn => onPick(item, isOn)}
          />
        )}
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
          {item.afterLock && (
            <AfterLockNotice
              afterLock={item.afterLock}
              paidMin={item.paidMin}
              onSettle={() => onDecide(item, 'settle')}
            />
          )}
        </Stack>
        {!isLocked && (
          <Row wrap style={styles.buttons}>
            {returnableOf(item).length > 0 ? (
              <PillButton
                variant="secondary"
                {...button(t('giveBack.action'), 'giveBack')}
              />
            ) : (
              <PillButton
                variant="secondary"
                {...button(t('override.action'), 'override')}
              />
            )}
            <PillButton
              variant="quiet"
              icon={needsReview ? Check : undefined}
              {...button(
                t(needsReview ? 'review.tick' : 'review.reopen'),
                'tick',
              )}
            />
          </Row>
        )}
      </Row>
    </Card>
  );
});

function PaidOfScheduled({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  return (
    <Txt variant="label">
      {t('review.paidOf', {
        paid: format.minutes(item.paidMin),
        scheduled: format.minutes(item.scheduledMin),
      })}
    </Txt>
  );
}

function Story({ item }: { item: ReviewItem }) {
  const { t } = useTranslation('timesheets');
  const wording = useWording();
  return (
    <>
      {item.deductions.map(deduction => (
        <Txt
          key={`${deduction.kind} ${deduction.from}`}
          tone={deduction.givenBack ? 'muted' : 'plain'}
        >
          {deduction.givenBack
            ? t('deduction.givenBack', {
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
      <Quote by={t('said.hr')} words={item.overrideReason} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -space.sm },
  withBox: { marginLeft: -space.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  body: { alignItems: 'flex-end' },
  story: { flexGrow: 1, flexShrink: 1, flexBasis: 360, alignSelf: 'center' },
  buttons: { flexShrink: 1 },
});
