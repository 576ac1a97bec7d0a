import type { SilenceReason } from '@guard/core/schemas/phoneNote';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { i18n } from '../../i18n/i18n';
import { Badge } from '../text/Badge';

/** "Battery died at 2%", or nothing when the cause is not known. */
export const causeWords = ({ cause, batteryPct }: SilenceReason) =>
  cause ? i18n.t(`flags:cause.${cause}`, { batteryPct }) : '';

export const SilenceCauseBadge = ({ flag }: { flag: SilenceReason }) =>
  !!flag.cause && <Badge icon={Smartphone} label={causeWords(flag)} />;
