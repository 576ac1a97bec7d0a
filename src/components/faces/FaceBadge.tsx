import type { FaceComparison } from '@guard/core/schemas/face';
import { useTranslation } from 'react-i18next';
import { Badge } from '../text/Badge';

export function FaceBadge({ face }: { face: FaceComparison }) {
  const { t } = useTranslation('faces');
  const { result, provisional, decision } = face;
  if (decision) {
    return decision.isGuard ? (
      <Badge tone="good" label={t('guard.badge')} />
    ) : (
      <Badge tone="bad" label={t('notGuard.action')} />
    );
  }
  if (result === null || (result === 'same' && provisional)) {
    return <Badge label={t(result ? 'unconfirmed' : 'waiting')} />;
  }
  return (
    <Badge
      tone={result === 'same' ? 'good' : 'warn'}
      label={t(`result.${result}`)}
    />
  );
}
