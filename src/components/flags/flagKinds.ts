import type { FlagKind } from '@guard/core/schemas/flagKinds';
import { withFallback } from '@guard/core/schemas/tolerant';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../themes/colors';

/** Red says that a post is or was empty, amber that something needs a look. */
const LOOKS: Record<FlagKind, { icon: LucideIcon; tone: Tone }> = {
  aor_breach: { icon: TriangleAlert, tone: 'bad' },
  missed_clock_in: { icon: UserX, tone: 'bad' },
  mock_location: { icon: MapPinX, tone: 'bad' },
  stale_location: { icon: WifiOff, tone: 'warn' },
  weak_location: { icon: LocateOff, tone: 'warn' },
  probably_away: { icon: MapPinOff, tone: 'warn' },
  missed_check: { icon: BellOff, tone: 'warn' },
  shared_device: { icon: Users, tone: 'warn' },
  face_mismatch: { icon: ScanFace, tone: 'warn' },
  missed_clock_out: { icon: AlarmClockOff, tone: 'warn' },
  new_device: { icon: Smartphone, tone: 'warn' },
};
export const flagLook = withFallback(LOOKS, { icon: Flag, tone: 'warn' });
