import type { Shift } from '@guard/core/schemas/shift';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Notice } from '../feedback/Notice';

export function ClashNotice({
  clashes: [first, ...others],
}: {
  clashes: readonly Shift[];
}) {
  const { t } = useTranslation('roster');
  const format = useFormat();
  if (!first) {
    return null;
  }
  const named = t('clash', {
    name: first.memberName,
    post: first.postName,
    day: format.day(first.startAt),
    times: format.timeRange(first.startAt, first.endAt),
  });
  return (
    <Notice
      tone="bad"
      message={
        others.length > 0
          ? `${named} ${t('moreClashes', { count: others.length })}`
          : named
      }
    />
  );
}
