import type {ComponentType} from 'react';

export interface DateTimePickerProps {
  title: string;
  /** `date` keeps the time of `value`, and `time` keeps its date. */
  mode: 'date' | 'time';
  value: Date;
  /** Android ignores it in `time` mode, so callers validate the result. */
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Shows the platform's picker for as long as it is mounted. */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
