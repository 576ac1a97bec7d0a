import type { ClockKind } from '@guard/core/schemas/attendanceEvent';
import { MINUTE } from '@guard/core/time/units';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { trustedNow } from '../../services/clock/trustedTime';
import {
  biometrics,
  type BiometricResult,
} from '../../services/device/biometrics';
import {
  recordClockEvent,
  type ClockOutcome,
} from '../../services/duty/recordClockEvent';

/** How long a passed step stays good, so that nobody else can finish the check. */
const STEP_GOOD_FOR = 2 * MINUTE;

type Progress =
  | { step: 'biometric' }
  | { step: 'selfie'; goodUntil: number }
  | { step: 'position'; goodUntil: number; selfieBase64: string };

export type CheckStep = Progress['step'];

export type CheckResult =
  | ClockOutcome
  | {
      outcome:
        | Exclude<BiometricResult, 'passed'>
        | 'camera_denied'
        | 'camera_unavailable'
        | 'left';
    };

interface Options {
  shiftId: string;
  kind: ClockKind;
  /** Every result but `no_fix` ends the check. One result ends it, however it is left. */
  onResult: (result: CheckResult) => void;
}

/** Device prompt, selfie, then position. Nothing is saved before `confirm`. */
export function useBiometricCheck({ shiftId, kind, onResult }: Options) {
  const { t } = useTranslation(['duty', 'common']);
  const now = useNow();
  const [progress, setProgress] = useState<Progress>({ step: 'biometric' });
  const [saving, setSaving] = useState(false);
  const phase = useRef<'open' | 'saving' | 'over'>('open');

  const report = useStableCallback((result: CheckResult) => {
    if (phase.current !== 'over') {
      phase.current = result.outcome === 'no_fix' ? 'open' : 'over';
      onResult(result);
    }
  });

  const prompt = useStableCallback(async () => {
    setProgress({ step: 'biometric' });
    const outcome = await biometrics.prompt({
      title: t('check.prompt'),
      cancelLabel: t('common:cancel'),
    });
    if (outcome === 'passed') {
      setProgress({ step: 'selfie', goodUntil: trustedNow() + STEP_GOOD_FOR });
    } else {
      report({ outcome });
    }
  });

  useEffect(() => {
    void prompt();
    return () => {
      // A save under way reports for itself.
      if (phase.current === 'open') {
        report({ outcome: 'left' });
      }
    };
  }, [prompt, report]);

  // Taps are checked against the clock itself: timers stall while a phone sleeps.
  const isGood = (at: number) =>
    'goodUntil' in progress && at < progress.goodUntil;

  function takeSelfie(selfieBase64: string) {
    if (isGood(trustedNow())) {
      const goodUntil = trustedNow() + STEP_GOOD_FOR;
      setProgress({ step: 'position', goodUntil, selfieBase64 });
    }
  }

  async function confirm() {
    const open = phase.current === 'open' && isGood(trustedNow());
    if (!open || progress.step !== 'position') {
      return;
    }
    phase.current = 'saving';
    setSaving(true);
    const { selfieBase64 } = progress;
    report(await recordClockEvent({ shiftId, kind, selfieBase64 }));
    setSaving(false);
  }

  return {
    step: progress.step,
    expired: progress.step !== 'biometric' && !saving && !isGood(now),
    msLeft: 'goodUntil' in progress ? progress.goodUntil - now : 0,
    saving,
    takeSelfie,
    confirm,
    giveUp: report,
    startAgain: prompt,
  };
}
