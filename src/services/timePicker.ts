import type { Language } from '../domain/language';

/** Shown while mounted: a dialog on Android, an inline wheel on iOS. */
export interface TimePickerProps {
  /** HH:mm, with no time zone. */
  value: string;
  language: Language;
  isDark: boolean;
  onChange: (value: string) => void;
  /** The dialog closed, with or without a change. An inline picker never calls it. */
  onClose: () => void;
}
