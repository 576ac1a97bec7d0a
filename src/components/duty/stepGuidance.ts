import { excusedUntil } from '@guard/core/judge/excuses';
import { closeOf } from '@guard/core/judge/facts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { Formatters } from '../../i18n/formatters';
import { i18n, plainWords } from '../../i18n/i18n';
import { handset } from '../../services/device/handset';
import { factsOf } from '../../services/duty/dutyShift';
import type { DutyShift } from '../../services/duty/dutyStore';
import type { ClockStep, NextStep } from '../../services/duty/nextStep';
import type { GuidanceProps } from './Guidance';
import {
  directionWords,
  distanceWords,
  positionGuidance,
} from './positionWords';

const t = i18n.getFixedT(null, 'duty', 'step');

const FIXED = {
  unavailable: { tone: 'warn', icon: CloudOff },
  noShift: { tone: 'neutral', icon: CalendarCheck },
  missed: { tone: 'bad', icon: CalendarX },
  done: { tone: 'good', icon: CircleCheck },
  ended: { tone: 'neutral', icon: CircleCheck },
  relieved: { tone: 'neutral', icon: UserCheck },
  handover: { tone: 'good', icon: MapPinCheck },
  autoClosed: { tone: 'warn', icon: Clock },
  ready: { tone: 'good', icon: MapPinCheck },
  blocked: { tone: 'bad', icon: CircleAlert },
  timeToClockOut: { tone: 'warn', icon: LogOut },
  browser: { tone: 'neutral', icon: Smartphone },
} as const satisfies Record<string, Partial<GuidanceProps>>;

const fixed = (name: keyof typeof FIXED): GuidanceProps => ({
  ...FIXED[name],
  title: t(`${name}.title`),
  message: t(`${name}.message`),
});

const CLOSINGS = {
  clock_out: 'done',
  commander: 'ended',
  auto: 'autoClosed',
  handover: 'done',
} as const;

/** A guard who is sent on to another post has done nothing wrong by not being there yet. */
function wayToNextPost(
  { shift, readiness, other }: ClockStep,
  now: number,
  format: Formatters,
): GuidanceProps | null {
  const dueAt = excusedUntil(factsOf(shift));
  const isMoved = shift.afterMove && now <= dueAt;
  const isHandover =
    other?.event === 'clock_out' && readiness.kind === 'outside';
  if (readiness.kind === 'ready' || !(isMoved || isHandover)) {
    return null;
  }
  const position = positionGuidance(readiness);
  const way =
    readiness.kind === 'outside'
      ? t('goTo.way', {
          distance: distanceWords(readiness.distanceM),
          direction: directionWords(readiness.bearingDeg),
        })
      : `${position.title}. ${position.message}`;
  const time = format.time(Math.min(dueAt, shift.endAt));
  return {
    ...position,
    tone: 'warn',
    title: t('goTo.title', { post: shift.post.name }),
    message: t(isMoved ? 'goTo.moved' : 'goTo.handover', { way, time }),
  };
}

function clockGuidance(
  step: ClockStep,
  now: number,
  format: Formatters,
  isBlocked: boolean,
) {
  const { kind, readiness, other } = step;
  if (!handset.canClockIn()) {
    return fixed('browser');
  }
  const obstacle = readiness.kind !== 'ready' && positionGuidance(readiness);
  switch (kind) {
    case 'clock_in': {
      const ready = other?.event === 'clock_out' ? 'handover' : 'ready';
      return (
        wayToNextPost(step, now, format) ||
        obstacle ||
        fixed(isBlocked ? 'blocked' : ready)
      );
    }
    case 'clock_out':
      return {
        ...fixed('timeToClockOut'),
        ...(obstacle && { message: `${obstacle.title}. ${obstacle.message}` }),
      };
    case 'on_duty':
      return null;
  }
}

/** Null where something else speaks: the spinner, or the On-Duty banner. */
export function stepGuidance(
  step: NextStep,
  next: DutyShift | undefined,
  now: number,
  format: Formatters,
  /** Something about the phone would stop a clock event from counting. */
  isBlocked: boolean,
): GuidanceProps | null {
  if ('shift' in step && step.shift.endedHow === 'relieved') {
    return fixed('relieved');
  }
  switch (step.kind) {
    case 'loading':
      return null;
    case 'unavailable':
    case 'missed':
      return fixed(step.kind);
    case 'done': {
      const cause = step.shift.closedBy ?? closeOf(factsOf(step.shift)).by;
      return cause in CLOSINGS
        ? fixed(CLOSINGS[cause])
        : { ...fixed('ended'), title: plainWords(cause) };
    }
    case 'no_shift':
      return {
        ...fixed('noShift'),
        ...(next && {
          message: t('nextShift', {
            day: format.day(next.startAt),
            time: format.time(next.startAt),
          }),
        }),
      };
    case 'too_early':
      return {
        tone: 'neutral',
        icon: Clock,
        title: t('tooEarly.title', { time: format.time(step.opensAt) }),
        message: t('tooEarly.message', {
          wait: format.duration(step.opensAt - now),
        }),
      };
    default:
      return clockGuidance(step, now, format, isBlocked);
  }
}
