import type { ComponentType } from 'react';

/** An inline field that shows `value` and opens the system picker. Values are wall-clock text. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  /** Inclusive bounds of a date, as `YYYY-MM-DD`. A time is not bounded. */
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange(value: string): void;
}

export type DateTimePicker = ComponentType<DateTimePickerProps>;
