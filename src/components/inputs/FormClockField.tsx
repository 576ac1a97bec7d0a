import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormField } from './FormField';
import type { WallClockProps } from './wallClock';
import { WallClockField } from './WallClockField';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  WallClockProps,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormClockField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...clock
}: Props<Values, Parsed>) {
  return (
    <FormField
      control={control}
      name={name}
      render={field => (
        <WallClockField
          {...field}
          {...clock}
          onChange={text => field.onChange(text as typeof field.value)}
        />
      )}
    />
  );
}
