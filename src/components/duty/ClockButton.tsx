import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useNextStep } from '../../hooks/useNextStep';
import { darkColors, lightColors } from '../../themes/colors';
import { radius } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { Txt } from '../text/Txt';
import { distanceWords } from './positionWords';

/** The raised In or Out. It follows position alone, and out of the AOR shows how far. */
export function ClockButton({ size }: { size: number }) {
  const { t } = useTranslation('duty');
  const navigation = useNavigation();
  const styles = useStyles();
  const step = useNextStep();
  const action = 'event' in step ? step : null;
  const kind = action?.event ?? 'clock_in';
  const ready = action?.readiness.kind === 'ready';
  const distance =
    action?.readiness.kind === 'outside' &&
    distanceWords(action.readiness.distanceM);
  const word = t(`button.${kind}`);
  const act = t(`event.${kind}`);
  // Voice control finds a button by the word that it shows.
  const name = act.includes(word) ? act : `${word}: ${act}`;

  // Not the kit's button, which fades when disabled: the distance must stay readable.
  return (
    <Pressable
      role="button"
      aria-label={
        distance ? t('button.away', { action: name, distance }) : name
      }
      disabled={!ready}
      onPress={() =>
        action &&
        navigation.navigate('BiometricCheck', {
          shiftId: action.shift.id,
          kind,
        })
      }
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size },
        ready ? styles[kind] : styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      <Txt
        variant={word.length > 3 ? 'label' : 'title'}
        tone="muted"
        allowFontScaling={false}
        style={[styles.word, ready && styles.readyWord]}
      >
        {word}
      </Txt>
      {distance && (
        <Txt variant="caption" tone="bad" allowFontScaling={false}>
          {distance}
        </Txt>
      )}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  clock_in: {
    backgroundColor: colors.good.fill,
    borderColor: colors.good.fill,
  },
  clock_out: { backgroundColor: darkColors.text, borderColor: colors.text },
  disabled: { backgroundColor: colors.field, borderColor: colors.line },
  pressed: { transform: [{ scale: 0.94 }] },
  word: { lineHeight: 24 },
  readyWord: { color: lightColors.text },
}));
