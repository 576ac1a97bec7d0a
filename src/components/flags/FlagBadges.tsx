import type { Flag } from '@guard/core/schemas/flag';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { Badge } from '../text/Badge';
import { flagLook } from './flagKinds';

export function FlagStateBadge({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  if (flag.withdrawn) {
    return <Badge label={t('withdrawn')} />;
  }
  const look = {
    open: { tone: flagLook(flag.kind).tone },
    acknowledged: { icon: Eye },
    resolved: { icon: Check, tone: 'good' as const },
  }[flag.state];
  return <Badge label={t(`state.${flag.state}`)} {...look} />;
}

export function GpsErrorBadge({ flag }: { flag: Flag }) {
  const { t } = useTranslation('flags');
  return (
    flag.possiblyGpsError &&
    !flag.withdrawn && (
      <Badge tone="warn" icon={Satellite} label={t('gpsError')} />
    )
  );
}
