import type { Fix, LatLng } from '@guard/core/geofence/aor';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useStableCallback } from '../../hooks/useStableCallback';
import { location } from '../../services/device/location';
import { PillButton } from '../buttons/PillButton';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Stack';
import { distanceText } from '../maps/scene/distanceText';
import { PasteDialog } from './PasteDialog';

interface Props {
  onPositions: (positions: LatLng[]) => void;
  onOwnFix: (fix: Fix) => void;
}

/** The two ways to reach a place without a place search. */
export function StartingPoints({ onPositions, onOwnFix }: Props) {
  const { t } = useTranslation('posts');
  const { accuracyLimitM } = useSession().agency;
  const [isPasting, setPasting] = useState(false);
  const [isLocating, setLocating] = useState(false);
  const [trouble, setTrouble] = useState<string>();

  // The shape may have changed while the fix was awaited.
  const takeFix = useStableCallback((fix: Fix) => {
    onOwnFix(fix);
    onPositions([fix]);
    if (fix.accuracyM > accuracyLimitM) {
      setTrouble(t('roughPosition', { accuracy: distanceText(fix.accuracyM) }));
    }
  });

  async function locate() {
    setLocating(true);
    setTrouble(undefined);
    await location.once().then(takeFix, () => setTrouble(t('noPosition')));
    setLocating(false);
  }

  return (
    <>
      <Row wrap>
        <PillButton
          variant="secondary"
          icon={Navigation}
          label={t('myPosition')}
          busy={isLocating}
          onPress={locate}
          style={styles.way}
        />
        <PillButton
          variant="secondary"
          icon={ClipboardPaste}
          label={t('paste.short')}
          spokenLabel={t('paste.action')}
          onPress={() => setPasting(true)}
          style={styles.way}
        />
      </Row>
      {trouble && <Notice tone="warn" message={trouble} />}
      {isPasting && (
        <PasteDialog onRead={onPositions} onClose={() => setPasting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ way: { flexGrow: 1 } });
