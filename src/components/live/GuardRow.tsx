import type { LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { iconSize, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { StateGlyph } from '../maps/scene/StateGlyph';
import { Txt } from '../text/Txt';
import { useGuardStatus } from './useGuardStatus';
import { mayBeAway } from './weakPing';

interface Props {
  guard: LiveGuard;
  post: Post;
  onPress: (shiftId: string) => void;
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

export const GuardRow = memo(function ({ guard, post, onPress }: Props) {
  const { colors } = useTheme();
  const { text, tone } = useGuardStatus(guard, post);
  return (
    <Tappable onPress={() => onPress(guard.shiftId)} style={styles.row}>
      <StateGlyph state={guard.state} doubted={mayBeAway(guard)} size={18} />
      <View style={styles.words}>
        <Txt>{guard.fullName}</Txt>
        <Txt variant="caption" tone={tone === 'good' ? 'muted' : tone}>
          {text}
        </Txt>
      </View>
      <ChevronRight size={iconSize.medium} color={colors.muted} aria-hidden />
    </Tappable>
  );
}, isSameRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
