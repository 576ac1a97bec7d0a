import {
  readPositions,
  type PasteFault,
} from '@guard/core/coordinates/readPositions';
import type { LatLng } from '@guard/core/geofence/aor';
import {
  POLYGON_MAX_VERTICES,
  withoutRepeats,
} from '@guard/core/geofence/polygon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../inputs/TextField';
import { ConfirmDialog } from '../sheets/ConfirmDialog';

interface Props {
  onRead: (positions: LatLng[]) => void;
  onClose: () => void;
}

export function PasteDialog({ onRead, onClose }: Props) {
  const { t } = useTranslation('posts');
  const [text, setText] = useState('');
  const [fault, setFault] = useState<PasteFault>();

  function read() {
    const result = readPositions(text);
    if ('fault' in result) {
      setFault(result.fault);
      return false;
    }
    const corners = withoutRepeats(result.positions);
    if (corners.length > POLYGON_MAX_VERTICES) {
      setFault('too_long');
      return false;
    }
    // A lone position is its own repeat.
    onRead(corners.length > 0 ? corners : result.positions.slice(0, 1));
    return true;
  }

  return (
    <ConfirmDialog
      title={t('paste.action')}
      confirmLabel={t('paste.confirm')}
      onConfirm={read}
      onClose={onClose}
    >
      <TextField
        label={t('paste.field')}
        placeholder="14.5547, 121.0244"
        hint={t('paste.hint')}
        error={fault && t(`paste.${fault}`, { most: POLYGON_MAX_VERTICES })}
        value={text}
        onChangeText={typed => {
          setText(typed);
          setFault(undefined);
        }}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
