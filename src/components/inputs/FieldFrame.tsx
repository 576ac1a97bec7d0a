import type { ReactNode } from 'react';
import { radius, space } from '../../themes/metrics';
import { themedStyles } from '../../themes/theme';
import { textVariants } from '../../themes/typography';
import { Stack } from '../layout/Stack';
import { Txt } from '../text/Txt';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain to the eye. Screen readers still hear it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a field, and its error or hint beneath. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Txt variant="label" aria-hidden>
          {label}
        </Txt>
      )}
      {children}
      {error ? (
        <Txt variant="caption" tone="bad" role="alert" aria-live="polite">
          {error}
        </Txt>
      ) : (
        !!hint && (
          <Txt variant="caption" tone="muted">
            {hint}
          </Txt>
        )
      )}
    </Stack>
  );
}

/** The filled box that every kind of field shares. */
export const useFieldStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  button: { minHeight: 52, paddingVertical: space.sm },
  focused: { borderColor: colors.good.text },
  invalid: { borderColor: colors.bad.text },
  text: { ...textVariants.body, flex: 1, minWidth: 0, color: colors.text },
}));
