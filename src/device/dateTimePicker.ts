/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  value: number;
  /** A hint to the picker. Android ignores it for times, so forms validate too. */
  maximum?: number;
  onConfirm(timestamp: number): void;
  onCancel(): void;
}
