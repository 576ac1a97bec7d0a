import type { PayPeriod } from '@guard/core/schemas/period';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Rows from 'lucide-react-native/icons/rows-3';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ExportScope } from '../../services/timesheets/shareExport';
import { MenuRow } from '../buttons/MenuRow';
import { FailureNotice } from '../feedback/FailureNotice';
import { Notice } from '../feedback/Notice';
import { CheckboxRow } from '../inputs/ToggleRows';
import { Sheet } from '../sheets/Sheet';
import { Txt } from '../text/Txt';
import { useExport } from './useExport';
import { joined, useWording } from './useWording';

interface Props {
  period: PayPeriod;
  /** One guard, post or client, with its name. */
  only?: { scope: ExportScope; label: string };
  onClose: () => void;
}

const FILES = [
  { kind: 'workbook', icon: FileSpreadsheet },
  { kind: 'guards', icon: Users },
  { kind: 'shifts', icon: Rows },
  { kind: 'pack', icon: Files },
  { kind: 'dtr', icon: FileText },
] as const;

export function ExportSheet({ period, only, onClose }: Props) {
  const { t } = useTranslation('timesheets');
  const { periodName } = useWording();
  const [pay, setPay] = useState(false);
  const { start, preparing, error } = useExport(period, {
    ...only?.scope,
    pay,
  });
  // A post's sheet needs all of its guards.
  const files = FILES.filter(
    ({ kind }) => kind !== 'pack' || !only?.scope.memberId,
  );
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <Txt tone="muted">
        {joined(
          periodName(period),
          only ? t('export.only', { name: only.label }) : t('export.everyone'),
        )}
      </Txt>
      {period.state === 'open' && (
        <Notice tone="warn" message={t('export.draft')} />
      )}
      <View>
        {files.map(({ kind, icon }) => (
          <MenuRow
            key={kind}
            icon={icon}
            label={t(`export.${kind}.name`)}
            detail={t(
              kind === preparing ? 'export.preparing' : `export.${kind}.detail`,
            )}
            disabled={!!preparing}
            onPress={() => start(kind)}
          />
        ))}
      </View>
      <CheckboxRow
        label={t('export.pay.name')}
        detail={t('export.pay.detail')}
        value={pay}
        onChange={setPay}
        disabled={!!preparing}
      />
      <FailureNotice error={error} />
    </Sheet>
  );
}
