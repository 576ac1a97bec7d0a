import { dateSchema } from '@guard/core/schemas/fields';
import { useState } from 'react';
import type { FieldProps } from '../inputs/FieldFrame';
import { WallClockField } from '../inputs/WallClockField';

interface Props extends FieldProps {
  date: string;
  onChange: (date: string) => void;
}

/** A date that takes effect at once, so a half-typed one is held back. */
export function DateJump({ date, onChange, ...frame }: Props) {
  const [draft, setDraft] = useState({ of: date, typed: date });
  if (draft.of !== date) {
    setDraft({ of: date, typed: date });
  }
  return (
    <WallClockField
      {...frame}
      mode="date"
      value={draft.typed}
      onChange={typed => {
        setDraft({ of: date, typed });
        if (dateSchema.safeParse(typed).success) {
          onChange(typed);
        }
      }}
    />
  );
}
