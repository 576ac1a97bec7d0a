import { signInNameOf, type Member } from '@guard/core/schemas/member';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { linkSharing } from '../../services/device/shareLink';
import { PillButton } from '../buttons/PillButton';
import { Notice } from '../feedback/Notice';
import { TextField } from '../inputs/TextField';
import { Dialog } from '../sheets/Dialog';
import { Txt } from '../text/Txt';

interface Props {
  member: Member;
  invite: { link: string; expiresAt: string };
  onClose: () => void;
}

export function InviteDialog({ member, invite, onClose }: Props) {
  const { t } = useTranslation(['guards', 'common']);
  const format = useFormat();
  const { agency } = useSession();
  const [outcome, setOutcome] = useState<'shared' | 'failed'>();
  const { way } = linkSharing;

  const share = () =>
    linkSharing
      .share(
        invite.link,
        t('invite.message', {
          agency: agency.name,
          name: signInNameOf(member),
        }),
      )
      .then(
        () => setOutcome('shared'),
        () => setOutcome('failed'),
      );

  return (
    <Dialog
      title={t('invite.title', { name: member.fullName })}
      onClose={onClose}
      actions={
        <>
          <PillButton
            variant="secondary"
            label={t('common:done')}
            onPress={onClose}
          />
          <PillButton
            icon={way === 'copy' ? Copy : Share2}
            label={t(`invite.${way}`)}
            onPress={share}
          />
        </>
      }
    >
      <Txt>
        {t('invite.explanation', { until: format.dateTime(invite.expiresAt) })}
      </Txt>
      <TextField
        label={t('invite.link')}
        value={invite.link}
        readOnly
        multiline
        numberOfLines={4}
        selectTextOnFocus
      />
      {outcome === 'shared' && way === 'copy' && (
        <Notice tone="good" message={t('invite.copied')} />
      )}
      {outcome === 'failed' && (
        <Notice tone="bad" message={t('invite.notShared')} />
      )}
    </Dialog>
  );
}
