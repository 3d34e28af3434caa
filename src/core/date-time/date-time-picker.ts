import { type ComponentType, createContext } from 'react';

export interface DateTimePickerProps {
  readonly label: string;
  readonly mode: 'date' | 'time';
  /** Epoch milliseconds, shown in Japan time. */
  readonly valueMs: number;
  /** Only the part of `valueMs` that `mode` names is meaningful. */
  readonly onSelect: (valueMs: number) => void;
  readonly onDismiss: () => void;
}

/** The native date or time picker. It is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

export const DateTimePickerContext = createContext<DateTimePicker | null>(null);
