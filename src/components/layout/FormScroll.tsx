import { createContext, useCallback, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type HostInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../../themes/metrics';

/** Scrolls a part of the form into view. */
export const RevealContext = createContext((_part: HostInstance) => {});

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScroll({ contentStyle, children }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((part: HostInstance) => {
    if (content.current) {
      part.measureLayout(content.current, (_, top) =>
        scroll.current?.scrollTo({ y: top - space.lg, animated: false }),
      );
    }
  }, []);
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.filled}
      tabIndex={0}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ filled: { flexGrow: 1 } });
