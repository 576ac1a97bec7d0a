import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStableCallback } from '../../hooks/useStableCallback';
import { takeBackButton } from '../../services/device/backButton';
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

/** A modal layer: it holds the focus, and Escape or Back closes it. */
export function Overlay({
  label,
  onClose,
  closesOnScrim = true,
  children,
}: Props) {
  const styles = useStyles();
  const close = useStableCallback(onClose);
  useEffect(() => takeBackButton(close), [close]);
  // It would otherwise stay open over the next screen.
  const screen = useContext(NavigationContext);
  useEffect(
    () =>
      closesOnScrim ? screen?.addListener('blur', () => close()) : undefined,
    [screen, closesOnScrim, close],
  );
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
