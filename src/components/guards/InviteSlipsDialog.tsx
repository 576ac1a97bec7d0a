import { memberCalls } from '@guard/core/api/members';
import { SLIPS_PER_FILE } from '@guard/core/schemas/member';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreshData } from '../../hooks/useFreshData';
import { membersApi } from '../../redux/endpoints/members';
import { callOnce } from '../../services/api/callOnce';
import { FILE_TRANSFER } from '../../services/api/send';
import { shareFile } from '../../services/device/shareFile';
import { Notice } from '../feedback/Notice';
import { Pending } from '../feedback/Pending';
import { CheckboxRow } from '../inputs/ToggleRows';
import { ConfirmDialog } from '../sheets/ConfirmDialog';
import { Txt } from '../text/Txt';

async function shareSlips(replace: boolean) {
  const call = memberCalls.inviteSlips;
  const { base64, fileName } = await callOnce(
    call,
    { body: { replace } },
    FILE_TRANSFER,
  );
  await shareFile({
    name: fileName ?? 'invite-slips.pdf',
    type: call.reply,
    base64,
  });
}

export function InviteSlipsDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('guards');
  const [replace, setReplace] = useState(false);
  const query = membersApi.useInviteCountsQuery();
  const counts = useFreshData(query);
  const due = counts ? counts.uninvited + (replace ? counts.invited : 0) : 0;

  return (
    <ConfirmDialog
      title={t('slips.title')}
      message={t('slips.explanation')}
      confirmLabel={t('slips.make')}
      disabled={due === 0}
      onConfirm={() => shareSlips(replace)}
      onClose={onClose}
    >
      {counts ? (
        <>
          <Txt variant="label">
            {due > 0 ? t('slips.due', { count: due }) : t('slips.none')}
          </Txt>
          {counts.invited > 0 && (
            <CheckboxRow
              label={t('slips.replace', { count: counts.invited })}
              value={replace}
              onChange={setReplace}
            />
          )}
          {replace && <Notice tone="warn" message={t('slips.cancels')} />}
          {due > SLIPS_PER_FILE && (
            <Notice message={t('slips.perFile', { number: SLIPS_PER_FILE })} />
          )}
        </>
      ) : (
        <Pending error={query.error} onRetry={query.refetch} />
      )}
    </ConfirmDialog>
  );
}
