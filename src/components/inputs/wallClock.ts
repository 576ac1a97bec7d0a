import type { FieldProps } from './FieldFrame';

export interface WallClockProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm` on the agency's clock; empty when there is none. */
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}
