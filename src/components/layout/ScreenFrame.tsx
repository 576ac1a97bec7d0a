import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidth, space, type ContentWidth } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { FormScroll } from './FormScroll';

interface Props {
  header?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for a list or a map, which fills the frame and scrolls by itself. */
  scroll?: boolean;
  width?: ContentWidth;
  /** Extra room under the content, for a bar that floats over it. */
  bottomSpace?: number;
  children: ReactNode;
}

export function ScreenFrame({
  header,
  footer,
  scroll = true,
  width = 'form',
  bottomSpace = 0,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A tab bar already keeps clear of the home bar.
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isInTabs ? 0 : insets.bottom,
  };
  const column = [styles.column, { maxWidth: contentWidth[width] }];
  const clearance = { marginBottom: bottomSpace };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <View style={[styles.fill, safeArea]}>
        {header && <View style={column}>{header}</View>}
        {scroll ? (
          <FormScroll contentStyle={[column, styles.content, clearance]}>
            {children}
          </FormScroll>
        ) : (
          <View style={[column, styles.fill, clearance]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerEdge}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: {
    flexGrow: 1,
    gap: space.lg,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  footerEdge: { borderTopWidth: 1, borderColor: colors.line },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
