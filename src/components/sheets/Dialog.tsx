import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { PillButton } from '../buttons/PillButton';
import { FormScroll } from '../layout/FormScroll';
import { Txt } from '../text/Txt';
import { Overlay } from './Overlay';
import { PanelTitle } from './PanelTitle';

export interface PanelProps {
  title: string;
  onClose: () => void;
  /** A fixed, tall body that does not scroll, for a list that does. */
  tall?: boolean;
  children: ReactNode;
}

interface Props extends PanelProps {
  /** Buttons, the main one last. */
  actions?: ReactNode;
  /** Stays in view above the buttons, however far the body is scrolled. */
  notice?: ReactNode;
  /** Makes Escape, Back and the close button ask first. */
  hasUnsaved?: boolean;
}

/** A panel in the middle that stays clear of the keyboard. Mount it to show it. */
export function Dialog({
  title,
  onClose,
  tall,
  actions,
  notice,
  hasUnsaved,
  children,
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { t } = useTranslation('app');
  const [isAsking, setAsking] = useState(false);
  const dismiss = () => (hasUnsaved ? setAsking(!isAsking) : onClose());
  const question = (
    <>
      <Txt variant="label" role="alert" style={styles.question}>
        {t('unsaved.title')}
      </Txt>
      <PillButton
        variant="danger"
        label={t('unsaved.discard')}
        onPress={onClose}
      />
      <PillButton label={t('unsaved.keep')} onPress={() => setAsking(false)} />
    </>
  );

  return (
    <Overlay label={title} onClose={dismiss} closesOnScrim={!actions}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
          <View style={[styles.panel, tall && styles.tall]}>
            <PanelTitle title={title} onClose={dismiss} />
            {tall ? (
              children
            ) : (
              <FormScroll contentStyle={styles.body}>{children}</FormScroll>
            )}
            {!!notice && <View style={styles.notice}>{notice}</View>}
            {actions && (
              <View style={styles.actions}>
                {isAsking ? question : actions}
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  layer: { flex: 1, pointerEvents: 'box-none' },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    paddingTop: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  tall: { height: 640 },
  body: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  notice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  question: { width: '100%' },
}));
