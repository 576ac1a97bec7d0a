import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FailureNotice } from '../../components/feedback/FailureNotice';
import { Pending } from '../../components/feedback/Pending';
import { toast } from '../../components/feedback/toast';
import { ImportPreview } from '../../components/guards/ImportPreview';
import { useGuardImport } from '../../components/guards/useGuardImport';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { TextField } from '../../components/inputs/TextField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Txt } from '../../components/text/Txt';
import type { ScreenProps } from '../../constants/routes';

export function ImportGuardsScreen({
  navigation,
}: ScreenProps<'ImportGuards'>) {
  const { t } = useTranslation('guards');
  const [pasted, setPasted] = useState('');
  const { checked, busy, error, ...list } = useGuardImport(
    ({ added, updated }) => {
      toast.success(t('import.saved', { added, updated }));
      navigation.popTo('Tabs', { screen: 'Guards' });
    },
  );
  const header = (
    <ScreenHeader
      back
      title={t('import.title')}
      subtitle={checked?.upload.fileName}
    />
  );

  if (checked) {
    const { added, updated, problemCount } = checked.report;
    const canSave = problemCount === 0 && added + updated > 0;
    return (
      <ScreenFrame
        scroll={false}
        header={header}
        footer={
          <>
            <FailureNotice error={error} />
            {canSave && (
              <PillButton
                label={t('import.save', { count: added + updated })}
                busy={busy}
                onPress={list.save}
              />
            )}
            <PillButton
              variant={canSave ? 'quiet' : 'primary'}
              label={t('import.again')}
              disabled={busy}
              onPress={list.startAgain}
            />
          </>
        }
      >
        <ImportPreview report={checked.report} />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      header={header}
      footer={!!error && <FailureNotice error={error} />}
    >
      <Txt>{t('import.columns')}</Txt>
      <Txt tone="muted">{t('import.rules')}</Txt>
      {busy ? (
        <Pending />
      ) : (
        <>
          {list.checkFile && (
            <PillButton
              icon={FileUp}
              label={t('import.choose')}
              onPress={list.checkFile}
            />
          )}
          <TextField
            label={t('import.pasted')}
            hint={t('import.pastedHint')}
            multiline
            numberOfLines={5}
            autoCapitalize="none"
            autoCorrect={false}
            value={pasted}
            onChangeText={setPasted}
          />
          <PillButton
            variant={list.checkFile ? 'secondary' : 'primary'}
            label={t('import.check')}
            disabled={!pasted.trim()}
            onPress={() => list.checkText(t('import.pasted'), pasted)}
          />
        </>
      )}
    </ScreenFrame>
  );
}
