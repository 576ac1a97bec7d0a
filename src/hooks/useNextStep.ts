import { dutyStore } from '../services/duty/dutyStore';
import { nextStep } from '../services/duty/nextStep';
import { positionStore } from '../services/position/position';
import { useNow } from './useNow';
import { useObservable } from './useObservable';

/** What the guard should do now. It follows the roster, the position and the clock. */
export const useNextStep = () =>
  nextStep(useObservable(dutyStore), useObservable(positionStore), useNow());
