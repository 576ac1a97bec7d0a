import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { postsApi } from '../../../redux/endpoints/posts';
import { wageAreasApi } from '../../../redux/endpoints/wageAreas';
import { Notice } from '../../feedback/Notice';
import { usePostNames } from '../usePostNames';

/** Commanders add the posts and HR the areas, so a new post is easily missed. */
export function PostsInNoArea(
  props: Pick<ComponentProps<typeof Notice>, 'action'>,
) {
  const { t } = useTranslation('timesheets');
  const namesOf = usePostNames();
  const { data: posts = [] } = postsApi.usePostsQuery({ query: {} });
  const { data: areas = [] } = wageAreasApi.useWageAreasQuery({ query: {} });
  const covered = new Set(areas.flatMap(area => area.postIds));
  const missed = posts.filter(post => post.active && !covered.has(post.id));
  return (
    areas.length > 0 &&
    missed.length > 0 && (
      <Notice
        {...props}
        tone="warn"
        message={t('wageArea.missed', {
          names: namesOf(missed.map(post => post.id)),
        })}
      />
    )
  );
}
