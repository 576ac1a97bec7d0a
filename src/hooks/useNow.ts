import { SECOND } from '@guard/core/time/units';
import { useEffect, useState } from 'react';
import { trustedNow } from '../services/clock/trustedTime';

const nowToThe = (step: number) => Math.floor(trustedNow() / step) * step;

/** The server's time rounded down to `step`, so that a component redraws no more often than that. */
export function useNow(step = SECOND) {
  const [now, setNow] = useState(() => nowToThe(step));
  useEffect(() => {
    const tick = () => setNow(nowToThe(step));
    tick();
    const timer = setInterval(tick, SECOND);
    return () => clearInterval(timer);
  }, [step]);
  return now;
}
