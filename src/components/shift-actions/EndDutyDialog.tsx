import { nextInstantAt } from '@guard/core/roster/nextInstantAt';
import { SHIFT_MIN_LENGTH } from '@guard/core/schemas/shiftLength';
import { HOUR, MINUTE, toIso } from '@guard/core/time/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePostChoices } from '../../hooks/usePostChoices';
import { shiftsApi } from '../../redux/endpoints/shifts';
import { Notice } from '../feedback/Notice';
import { toast } from '../feedback/toast';
import { NoteDialog } from '../inputs/NoteDialog';
import { PickerField } from '../inputs/PickerField';
import { SwitchRow } from '../inputs/ToggleRows';
import type { ActedShift, ActionDialogProps } from './actedShift';
import { EndTimeField } from './EndTimeField';

/** The old shift's end, or the first full hour that makes the new shift long enough. */
const usualEnd = (shift: ActedShift, now: number) =>
  Math.max(
    Date.parse(shift.endAt),
    Math.ceil((now + SHIFT_MIN_LENGTH + MINUTE) / HOUR) * HOUR,
  );

export function EndDutyDialog({
  shift,
  onChanged,
  onClose,
}: ActionDialogProps) {
  const { t } = useTranslation('live');
  const format = useFormat();
  const posts = usePostChoices();
  const [endDuty] = shiftsApi.useEndDutyMutation();
  const now = useNow(MINUTE);

  const [moves, setMoves] = useState(false);
  const [postId, setPostId] = useState<string>();
  const [until, setUntil] = useState(format.time(usualEnd(shift, now)));
  const endAt = until ? nextInstantAt(until, now, format.zone) : undefined;
  const moveTo =
    moves && postId && endAt ? { postId, endAt: toIso(endAt) } : undefined;

  async function end(note: string) {
    await endDuty({
      params: { id: shift.id },
      body: { note, moveTo },
    }).unwrap();
    toast.success(
      t(moveTo ? 'end.moved' : 'end.done', { name: shift.memberName }),
    );
    onChanged?.();
  }

  return (
    <NoteDialog
      danger={!moves}
      title={t('end.action')}
      message={t(moves ? 'end.moveMessage' : 'end.message', {
        name: shift.memberName,
      })}
      fieldLabel={t('end.reason')}
      confirmLabel={t(moves ? 'end.confirmMove' : 'end.action')}
      disabled={moves && !moveTo}
      onConfirm={end}
      onClose={onClose}
    >
      <SwitchRow label={t('end.move')} value={moves} onChange={setMoves} />
      {moves && (
        <>
          <PickerField
            {...posts}
            label={t('end.newPost')}
            choices={posts.choices?.filter(
              choice => choice.value !== shift.postId,
            )}
            value={postId}
            onChange={setPostId}
          />
          <EndTimeField
            label={t('end.until')}
            value={until}
            onChange={setUntil}
            startAt={now}
            endAt={endAt}
          />
          <Notice message={t('end.wayThere')} />
        </>
      )}
    </NoteDialog>
  );
}
