import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext } from '../../hooks/useSession';
import { useSignOutWarnings } from '../../hooks/useSignOutWarnings';
import { Notice } from '../feedback/Notice';

/** Warns that using a link signs out whoever is here. */
export function ReplacesMember() {
  const { t } = useTranslation('signIn');
  const name = useContext(SessionContext)?.member.fullName;
  const warnings = useSignOutWarnings();
  return (
    name !== undefined && (
      <Notice
        tone="warn"
        message={[t('replacesMember', { name }), ...warnings].join(' ')}
      />
    )
  );
}
