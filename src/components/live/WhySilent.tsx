import { useTranslation } from 'react-i18next';
import { usePagedItems } from '../../hooks/usePagedItems';
import { useRefetchOnFlagChange } from '../../hooks/useRefetchOnChange';
import { flagsApi } from '../../redux/endpoints/flags';
import { causeWords } from '../flags/SilenceCause';
import { Txt } from '../text/Txt';

/** The cause of a silent guard's lasting stale flag. */
export function WhySilent({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation('flags');
  const query = flagsApi.useFlagsInfiniteQuery({
    query: { shiftId, kind: 'stale_location', limit: 1 },
  });
  useRefetchOnFlagChange(query);
  const flag = usePagedItems(query).items?.find(each => !each.closedAt);
  return (
    flag && <Txt variant="caption">{causeWords(flag) || t('noCauseYet')}</Txt>
  );
}
