/** Shared by the phone and web implementations of DateTimeInput. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string | null;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
  isInvalid: boolean;
}
