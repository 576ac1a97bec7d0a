import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/metrics';

/** Buttons that float in a map's top left corner, clear of its own controls. */
export function MapToolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    flexDirection: 'row',
    gap: space.sm,
  },
});
