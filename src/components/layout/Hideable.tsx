import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** Hidden, it stays mounted and laid out, so a list in it keeps its place. */
export function Hideable({
  hidden,
  style,
  ...view
}: ViewProps & { hidden: boolean }) {
  return (
    <View
      {...view}
      aria-hidden={hidden}
      style={[style, hidden && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // Out of the keyboard's path too.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
