import type { Aor, Fix } from '@guard/core/geofence/aor';
import { offsetBy } from '@guard/core/geofence/distance';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { AorMap } from '../maps/AorMap';
import { MapToolbar } from '../maps/MapToolbar';
import { aorCorners } from '../maps/scene/camera';
import type { MapPing } from '../maps/scene/mapContent';
import { drawnAor, handlesOf } from './aorDraft';
import type { AorEditor } from './useAorEditor';

interface Props {
  editor: AorEditor;
  isFaulty: boolean;
  ownFix?: Fix;
  pings?: readonly MapPing[];
}

/** About as far as GPS drift carries a usable ping past the edge. */
const DRIFT_M = 50;

function cornersToFit(aor: Aor, pings: Props['pings']) {
  const [northWest, southEast] = aorCorners(aor);
  const room = pings?.length ? DRIFT_M : 0;
  return [offsetBy(northWest, -room, room), offsetBy(southEast, room, -room)];
}

export function AorEditorMap({ editor, isFaulty, ownFix, pings }: Props) {
  const { t } = useTranslation('posts');
  const { aor, draft } = editor;
  // After a switch of shape, the view stays where the other one was.
  const shown =
    aor ??
    drawnAor({
      ...draft,
      shape: draft.shape === 'circle' ? 'polygon' : 'circle',
    });
  const handles = handlesOf(aor).map(({ id, position }) => ({
    id,
    position,
    label:
      id === 'center' || id === 'radius'
        ? t(`handle.${id}`)
        : t('handle.corner', { number: Number(id) + 1 }),
  }));

  return (
    <>
      <AorMap
        label={t('mapLabel')}
        style={styles.map}
        areas={
          aor && [{ id: 'draft', aor, tone: isFaulty ? 'alert' : 'normal' }]
        }
        handles={handles}
        ownFix={ownFix}
        pings={pings}
        fitTo={shown ? cornersToFit(shown, pings) : []}
        fitKey={editor.fitKey}
        onPress={editor.tap}
        onHandleMove={editor.drag}
      />
      <MapToolbar>
        {editor.canUndo && (
          <IconButton
            filled
            icon={Undo}
            label={t('undo')}
            onPress={editor.undo}
          />
        )}
        {aor && (
          <IconButton
            filled
            icon={Eraser}
            label={t('clear')}
            onPress={editor.clear}
          />
        )}
      </MapToolbar>
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
