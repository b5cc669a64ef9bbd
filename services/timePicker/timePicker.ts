export type TimePickerProps = {
  /** Minutes after midnight. */
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
  /** Called when a picker that is a dialog has been confirmed or cancelled. */
  onClose(): void;
};
