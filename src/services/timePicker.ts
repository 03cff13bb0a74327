export type TimePickerProps = {
  /** The accessibility label. */
  label: string;
  /** A time of day as "HH:mm". */
  value: string;
  onChange: (value: string) => void;
};
