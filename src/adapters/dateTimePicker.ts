export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  /** The initial selection, in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  /** Called after a cancellation and after a confirmation. */
  onClose: () => void;
}
