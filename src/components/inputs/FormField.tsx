import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { space } from '../../themes/metrics';
import { RevealContext } from '../layout/FormScroll';

interface Props<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
> {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  render: (field: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
    error: string | undefined;
  }) => ReactElement;
}

/** Binds chips, a picker, a date or a time to a form. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Parsed,
>({ control, name, render }: Props<Values, Name, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  // The form focuses its first field with an error, which may be out of sight.
  useImperativeHandle(
    field.ref,
    () => ({ focus: () => frame.current && reveal(frame.current) }),
    [reveal],
  );
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {render({
        value: field.value,
        onChange: field.onChange,
        error: fieldState.error?.message,
      })}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: space.lg } });
