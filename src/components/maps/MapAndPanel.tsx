import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { themedStyles } from '../../themes/theme';
import { Hideable } from '../layout/Hideable';

const DESK_PANEL_WIDTH = 400;

/** How much of a phone's height the panel takes. */
export const PANEL_PERCENT = 56;

interface Props {
  map: ReactNode;
  /** On a phone, gives all the room to one of the two. */
  only?: 'map' | 'panel';
  children: ReactNode;
}

/** A map above its panel on a phone, and beside it on a desk. */
export function MapAndPanel({ map, only, children }: Props) {
  const styles = useStyles();
  const isWide = useIsWide();
  const isMapOnly = !isWide && only === 'map';
  return (
    <View style={[styles.fill, isWide && styles.beside]}>
      <View
        style={
          isWide
            ? styles.deskMap
            : only === 'panel'
              ? styles.hidden
              : styles.phoneMap
        }
      >
        {map}
      </View>
      <Hideable
        hidden={isMapOnly}
        style={[
          isWide ? styles.deskPanel : styles.phonePanel,
          isMapOnly && styles.aside,
        ]}
      >
        {children}
      </Hideable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
  hidden: { display: 'none' },
  phoneMap: { flex: 100 - PANEL_PERCENT },
  phonePanel: { flex: PANEL_PERCENT },
  aside: { position: 'absolute', width: '100%', height: `${PANEL_PERCENT}%` },
  deskMap: { flex: 1, borderLeftWidth: 1, borderColor: colors.line },
  deskPanel: { width: DESK_PANEL_WIDTH },
}));
