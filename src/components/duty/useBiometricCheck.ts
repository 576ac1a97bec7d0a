import type { EventKind } from '@guard/core/schemas/attendanceEvent';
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
import { answerCheck } from '../../services/presence/presenceChecks';

/** How long a passed step stays good, so that nobody else can finish the check. */
const STEP_GOOD_FOR = 2 * MINUTE;
const TIME_FOR_A_SELFIE = MINUTE / 4;

type Progress =
  | { step: 'biometric' }
  | { step: 'selfie'; goodUntil: number }
  | {
      step: 'confirm';
      goodUntil: number;
      retakeUntil: number;
      selfieBase64: string;
    };

export type CheckStep = Progress['step'];

export type CheckResult =
  | ClockOutcome
  | {
      outcome:
        | Exclude<BiometricResult, 'passed'>
        | 'camera_denied'
        | 'camera_unavailable'
        | 'answered'
        | 'left';
    };

interface Options {
  shiftId: string;
  kind: EventKind;
  /** Every result but `no_fix` ends the check. One result ends it, however it is left. */
  onResult: (result: CheckResult) => void;
}

/** Device prompt, selfie, then a last look. Nothing is saved before `confirm`. */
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
    if (progress.step === 'selfie' && isGood(trustedNow())) {
      const goodUntil = trustedNow() + STEP_GOOD_FOR;
      const retakeUntil = progress.goodUntil;
      setProgress({ step: 'confirm', goodUntil, retakeUntil, selfieBase64 });
    }
  }

  /** Retaking does not make one fingerprint last any longer. */
  function retake() {
    if (phase.current !== 'open' || progress.step !== 'confirm') {
      return;
    }
    if (trustedNow() < progress.retakeUntil - TIME_FOR_A_SELFIE) {
      setProgress({ step: 'selfie', goodUntil: progress.retakeUntil });
    } else {
      void prompt();
    }
  }

  async function confirm() {
    const open = phase.current === 'open' && isGood(trustedNow());
    if (!open || progress.step !== 'confirm') {
      return;
    }
    phase.current = 'saving';
    setSaving(true);
    const { selfieBase64 } = progress;
    report(
      kind === 'presence'
        ? {
            outcome: answerCheck(shiftId, selfieBase64)
              ? 'answered'
              : 'not_open',
          }
        : await recordClockEvent({ shiftId, kind, selfieBase64 }),
    );
    setSaving(false);
  }

  return {
    ...progress,
    expired: progress.step !== 'biometric' && !saving && !isGood(now),
    msLeft: 'goodUntil' in progress ? progress.goodUntil - now : 0,
    saving,
    takeSelfie,
    retake,
    confirm,
    giveUp: report,
    startAgain: prompt,
  };
}
