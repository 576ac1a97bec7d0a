import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Dialog, type PanelProps } from './Dialog';
import { Overlay } from './Overlay';
import { PanelTitle } from './PanelTitle';

interface Props extends PanelProps {
  /** Dragging the body then pans the map, not the sheet. */
  holdsMap?: boolean;
}

const TALL = ['100%'];

/** A bottom sheet on a phone and a dialog on a desk. Mount it to show it. */
export function Sheet(panel: Props) {
  return useIsWide() ? <Dialog {...panel} /> : <PhoneSheet {...panel} />;
}

function PhoneSheet({
  title,
  onClose,
  tall = false,
  holdsMap,
  children,
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The sheet has no height until it is measured, and a list in it would draw every row.
  const maxHeight = useWindowDimensions().height;
  const look = useSheetLook();
  const heading = <PanelTitle title={title} onClose={onClose} />;
  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        onClose={onClose}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        enableContentPanningGesture={!tall && !holdsMap}
        snapPoints={tall ? TALL : undefined}
        topInset={top + space.xxl}
        {...look}
      >
        {tall ? (
          <View style={[styles.fill, { maxHeight, paddingBottom: bottom }]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {heading}
            <View style={[styles.body, { marginBottom: bottom }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

/** Props that give any bottom sheet this app's look. */
export function useSheetLook() {
  return {
    // The library's own parts announce themselves as sliders, in English.
    accessible: false,
    accessibilityRole: null,
    accessibilityLabel: null,
    backgroundComponent: null,
    handleComponent: Grip,
    style: useStyles().sheet,
  };
}

function Grip() {
  const styles = useStyles();
  return (
    <View style={styles.gripArea}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  sheet: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  gripArea: { alignItems: 'center', paddingVertical: space.sm },
  grip: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
}));
