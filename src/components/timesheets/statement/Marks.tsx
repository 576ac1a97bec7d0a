import { castsDoubt, type Mark } from '@guard/core/schemas/line';
import type { Statement } from '@guard/core/schemas/statement';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../feedback/Notice';
import { Section } from '../../layout/Section';
import { Quote } from '../../text/Quote';

const ICONS: Record<Mark, LucideIcon> = {
  relieved: UserCheck,
  offline: CloudOff,
  mock: MapPinOff,
  new_phone: Smartphone,
  shared_phone: Users,
  missed_check: BellOff,
  doubtful_clock: ClockAlert,
  probably_away: MapPinOff,
  sparse_pings: Ellipsis,
  face_mismatch: ScanFace,
  auto_closed: TimerOff,
  ended_by_commander: UserCheck,
  stayed_past_end: ClockPlus,
  refused_attempts: Ban,
};

export function Marks({ statement }: { statement: Statement }) {
  const { t } = useTranslation(['timesheets', 'app']);
  return statement.marks.length > 0 || statement.endNote ? (
    <Section title={t('section.marks')}>
      {statement.marks.map(mark => (
        <Notice
          key={mark}
          tone={mark === 'mock' || castsDoubt(mark) ? 'warn' : 'neutral'}
          icon={ICONS[mark]}
          title={t(`mark.${mark}`)}
          message={t(`markMeans.${mark}`, t('app:unknownMeaning'))}
        />
      ))}
      <Quote by={t('said.commander')} words={statement.endNote} />
    </Section>
  ) : null;
}
