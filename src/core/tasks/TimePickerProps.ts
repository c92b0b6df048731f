/** The system's time picker. `time` is `HH:mm`. */
export interface TimePickerProps {
  time: string;
  onChange: (time: string) => void;
  /** Called when the user has finished with a picker that the system shows as a dialog. */
  onClose: () => void;
}
