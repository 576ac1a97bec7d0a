import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useObservable } from '../../hooks/useObservable';
import { flagNews } from '../../services/watch/flagNews';
import { AboveOverlays } from '../sheets/Overlay';
import { AlarmBand } from './AlarmBand';

interface Props {
  onOpen: (flagId: string) => void;
  children: ReactNode;
}

/** Screens, dialogs and toasts keep clear of the alarm as they do of the status bar. */
export function AlarmLayer({ onOpen, children }: Props) {
  const ringing = useObservable(flagNews, news =>
    news?.ringing.length ? news.ringing : undefined,
  );
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const top = Math.max(insets.top, ringing ? height : 0);
  const beneath = useMemo(() => ({ ...insets, top }), [insets, top]);

  return (
    <>
      {ringing && (
        <View
          role="alert"
          style={styles.top}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
          <AlarmBand flags={ringing} insets={insets} onOpen={onOpen} />
        </View>
      )}
      <SafeAreaInsetsContext value={beneath}>
        <AboveOverlays
          value={
            ringing && (
              <View style={styles.top}>
                <AlarmBand flags={ringing} insets={insets} />
              </View>
            )
          }
        >
          {children}
        </AboveOverlays>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
