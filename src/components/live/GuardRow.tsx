import type { LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { iconSize, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { PillButton } from '../buttons/PillButton';
import { Tappable } from '../buttons/Tappable';
import { StateGlyph } from '../maps/scene/StateGlyph';
import { Txt } from '../text/Txt';
import { isHeldOver, useLastTurningPoint } from './orders';
import { useGuardStatus } from './useGuardStatus';
import { mayBeAway } from './weakPing';

interface Props {
  guard: LiveGuard;
  post: Post;
  onPress: (shiftId: string) => void;
  /** Offered to a guard who stays past the end. */
  onExtend?: (guard: LiveGuard, post: Post) => void;
}

/** Compares props that hold a guard. Most pings only move a guard about their post, which no row shows. */
export function isSameRow(
  { guard: one, ...before }: { guard?: LiveGuard },
  { guard: other, ...after }: { guard?: LiveGuard },
) {
  const readAlike =
    one === other ||
    (one?.state === 'on_post' &&
      other?.state === 'on_post' &&
      !one.weakSince &&
      !other.weakSince &&
      one.shiftId === other.shiftId &&
      one.fullName === other.fullName &&
      one.endAt === other.endAt);
  return readAlike && shallowEqual(before, after);
}

export const GuardRow = memo(function ({
  guard,
  post,
  onPress,
  onExtend,
}: Props) {
  const { colors } = useTheme();
  const { text, tone, evidence } = useGuardStatus(guard, post);
  const now = useLastTurningPoint(guard);
  const offersExtend = onExtend && isHeldOver(guard, now);
  const row = (
    <Tappable onPress={() => onPress(guard.shiftId)} style={styles.row}>
      <StateGlyph state={guard.state} doubted={mayBeAway(guard)} size={18} />
      <View style={styles.words}>
        <Txt>{guard.fullName}</Txt>
        <Txt variant="caption" tone={tone === 'good' ? 'muted' : tone}>
          {text}
        </Txt>
        {guard.state === 'outside' && !!evidence && (
          <Txt variant="caption" tone="warn">
            {evidence}
          </Txt>
        )}
      </View>
      {!offersExtend && (
        <ChevronRight size={iconSize.medium} color={colors.muted} aria-hidden />
      )}
    </Tappable>
  );
  return offersExtend ? (
    <View style={styles.withButton}>
      <View style={styles.words}>{row}</View>
      <ExtendButton
        name={guard.fullName}
        onPress={() => onExtend(guard, post)}
      />
    </View>
  ) : (
    row
  );
}, isSameRow);

function ExtendButton(props: { name: string; onPress: () => void }) {
  const { t } = useTranslation('live');
  return (
    <PillButton
      variant="secondary"
      label={t('extend.confirm')}
      spokenLabel={`${t('extend.confirm')}: ${props.name}`}
      onPress={props.onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  withButton: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
  },
});
