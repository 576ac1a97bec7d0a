import { minutesIn } from '@guard/core/judge/minutes';
import type { Statement } from '@guard/core/schemas/statement';
import { subtractSpans } from '@guard/core/time/spans';
import { MINUTE, toIso } from '@guard/core/time/units';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useObservable } from '../../hooks/useObservable';
import { useSession } from '../../hooks/useSession';
import { dutyStore } from '../../services/duty/dutyStore';
import { lostTimeIn, type LostTime } from '../../services/notes/lostTime';
import { dismissGap, silenceLog } from '../../services/notes/phoneNotes';
import { ClaimDialog } from '../claims/ClaimDialog';
import { Notice } from '../feedback/Notice';
import { causeWords } from '../flags/SilenceCause';
import { useShiftRecord } from '../timesheets/useRecords';

/** Tells what each gap in tracking cost, until the guard claims or dismisses it. */
export function LostTimeNotices() {
  const log = useObservable(silenceLog);
  const shifts = useObservable(dutyStore, duty => duty.shifts);
  return lostTimeIn(log, shifts, useNow(MINUTE))
    .reverse()
    .map(lost => (
      <LostTimeNotice key={`${lost.shift.id} ${lost.from}`} {...lost} />
    ));
}

/** It is claimed, or paid after all: another phone may have been reporting. */
function isDealtWith(lost: LostTime, { paid, claims }: Statement) {
  const covered = [...paid, ...claims].map(({ from, to }) => ({
    from: Date.parse(from),
    to: Date.parse(to),
  }));
  return minutesIn(subtractSpans([lost], covered)) <= 1;
}

function LostTimeNotice(lost: LostTime) {
  const { t } = useTranslation(['duty', 'outbox']);
  const format = useFormat();
  const { member } = useSession();
  const [isClaiming, setClaiming] = useState(false);
  const { gap, shift, from, to } = lost;
  const statement = useShiftRecord(shift.id).data?.statement;
  const isOver = !!statement && !isClaiming && isDealtWith(lost, statement);
  useEffect(() => {
    if (isOver) {
      dismissGap(gap);
    }
  }, [isOver, gap]);

  const sentences = [
    t('lost.when', { from: format.time(from), to: format.time(to) }),
    gap.cause && `${causeWords(gap)}.`,
    t('lost.remedy'),
  ];
  return (
    <>
      <Notice
        tone="warn"
        title={t('lost.title', { time: format.minutes(minutesIn([lost])) })}
        message={sentences.filter(Boolean).join(' ')}
        action={{ label: t('lost.claim'), onPress: () => setClaiming(true) }}
        otherAction={{
          label: t('outbox:dismiss'),
          onPress: () => dismissGap(gap),
        }}
      />
      {isClaiming && (
        <ClaimDialog
          shift={{
            id: shift.id,
            memberName: member.fullName,
            postName: shift.post.name,
            startAt: toIso(shift.startAt),
            endAt: toIso(shift.endAt),
          }}
          from={from}
          to={to}
          reason={causeWords(gap)}
          onClose={() => setClaiming(false)}
        />
      )}
    </>
  );
}
