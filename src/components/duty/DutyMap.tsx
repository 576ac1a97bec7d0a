import { isNullIsland } from '@guard/core/geofence/verdict';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/useObservable';
import type { DutyShift } from '../../services/duty/dutyStore';
import { positionStore } from '../../services/position/position';
import { AorMap } from '../maps/AorMap';

interface Props extends Pick<ComponentProps<typeof AorMap>, 'style'> {
  post: DutyShift['post'] | undefined;
  /** The height that a header covers. */
  topInset?: number;
}

/** The AOR and the guard's dot. Memoised, because the screens around it tick each second. */
export const DutyMap = memo(function ({ post, topInset, style }: Props) {
  const { t } = useTranslation('duty');
  const fix = useObservable(positionStore, position => position.fix);
  return (
    <AorMap
      label={t('map')}
      areas={post && [{ id: post.id, aor: post.aor }]}
      ownFix={fix && !isNullIsland(fix) ? fix : null}
      fitKey={post?.id}
      controls="recentre"
      insets={{ top: topInset }}
      style={style}
    />
  );
});
