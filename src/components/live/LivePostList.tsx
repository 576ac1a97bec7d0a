import type { LiveGuard } from '@guard/core/schemas/live';
import type { Post } from '@guard/core/schemas/post';
import type { Shift } from '@guard/core/schemas/shift';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../themes/metrics';
import { themedStyles, useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import type { EmptyStateProps } from '../feedback/EmptyState';
import { DataList } from '../lists/DataList';
import { Badge } from '../text/Badge';
import { Txt } from '../text/Txt';
import { DepartureRow, UnrosteredRow } from './GapRow';
import { GuardRow, isSameRow } from './GuardRow';
import {
  manningTones,
  worstFirst,
  type Manning,
  type LivePost,
} from './manning';

interface Props {
  posts: readonly LivePost[];
  empty: EmptyStateProps;
  onPostPress: (postId: string) => void;
  onGuardPress: (shiftId: string) => void;
  onExtend?: (guard: LiveGuard, post: Post) => void;
  onRelieve: (departure: Shift) => void;
}

/** A card is cut into slices, so a post with a hundred guards is drawn only where it shows. */
interface Slice {
  type: 'post' | 'guard' | 'gap';
  post: Post;
  manning: Manning;
  isLast: boolean;
  guard?: LiveGuard;
  departure?: Shift;
  onPost?: number;
  expected?: number;
}

function slicesOf({
  site: { post },
  guards,
  departures,
  ...heading
}: LivePost) {
  const { manning, expected } = heading;
  const isUnrostered =
    manning === 'unmanned' && expected + departures.length === 0;
  const parts = [
    { type: 'post', ...heading } as const,
    ...guards.map(guard => ({ type: 'guard', guard }) as const),
    ...departures.map(departure => ({ type: 'gap', departure }) as const),
    ...(isUnrostered ? [{ type: 'gap' } as const] : []),
  ];
  return parts.map((part, index): Slice => ({
    post,
    manning,
    isLast: index === parts.length - 1,
    ...part,
  }));
}

const keyOf = ({ type, post, guard, departure }: Slice) =>
  `${type} ${guard?.shiftId ?? departure?.id ?? post.id}`;
const typeOf = ({ type }: Slice) => type;

export const LivePostList = memo(function ({
  posts,
  empty,
  ...presses
}: Props) {
  const slices = useMemo(() => worstFirst(posts).flatMap(slicesOf), [posts]);
  return (
    <DataList
      dense
      items={slices}
      keyOf={keyOf}
      getItemType={typeOf}
      empty={empty}
      renderItem={slice => <CardSlice {...slice} {...presses} />}
    />
  );
});

const CardSlice = memo(function ({
  type,
  guard,
  departure,
  isLast,
  onGuardPress,
  onExtend,
  onRelieve,
  ...heading
}: Slice & Omit<Props, 'posts' | 'empty'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { post, manning } = heading;
  const { fill } = colors[manningTones[manning]];
  return (
    <View
      style={[
        styles.slice,
        type === 'post' && styles.first,
        isLast && styles.last,
        manning === 'unmanned' && styles.unmanned,
      ]}
    >
      <View style={[styles.bar, { backgroundColor: fill }]} />
      {type === 'post' && <PostHeading {...heading} />}
      {guard && (
        <GuardRow {...{ guard, post, onExtend }} onPress={onGuardPress} />
      )}
      {departure && <DepartureRow shift={departure} onRelieve={onRelieve} />}
      {type === 'gap' && !departure && <UnrosteredRow post={post} />}
    </View>
  );
}, isSameRow);

function PostHeading({
  post,
  manning,
  onPost,
  expected,
  onPostPress,
}: Omit<Slice, 'type' | 'isLast'> & Pick<Props, 'onPostPress'>) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const isUnmanned = manning === 'unmanned';
  return (
    <Tappable onPress={() => onPostPress(post.id)} style={styles.heading}>
      <View style={styles.names}>
        <Txt variant="label">{post.name}</Txt>
        <Txt variant="caption" tone="muted">
          {post.client}
        </Txt>
      </View>
      <View style={isUnmanned && styles.alarm}>
        <Badge
          tone={manningTones[manning]}
          icon={isUnmanned ? TriangleAlert : undefined}
          label={t(`manning.${manning}`, { onPost, expected })}
        />
      </View>
    </Tappable>
  );
}

const BAR_WIDTH = 5;

const useStyles = themedStyles(colors => ({
  slice: {
    paddingLeft: BAR_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.cardLine,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  unmanned: { backgroundColor: colors.bad.tint, borderColor: colors.bad.fill },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: BAR_WIDTH },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  alarm: {
    borderWidth: 1,
    borderColor: colors.bad.text,
    borderRadius: radius.small,
  },
}));
