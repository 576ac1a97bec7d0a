import { createContext, useContext, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { themedStyles } from '../../themes/theme';

interface Props {
  label: string;
  onClose: () => void;
  /** False where a stray tap would throw away what was typed. */
  closesOnScrim?: boolean;
  children: ReactNode;
}

/** What no overlay may cover. A phone puts nothing over a modal, so each draws it anew. */
export const AboveOverlays = createContext<ReactNode>(null);

/** A modal layer: it holds the focus, and Escape or Android's Back closes it. */
export function Overlay({
  label,
  onClose,
  closesOnScrim = true,
  children,
}: Props) {
  const styles = useStyles();
  const above = useContext(AboveOverlays);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        {closesOnScrim && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
