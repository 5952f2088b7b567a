export interface MomentPickerProps {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  onChange: (value: string) => void;
  /** What a phone shows in place of the plain value. */
  text?: string;
  disabled?: boolean;
}
