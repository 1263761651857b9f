import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/TextField';
import type { Activity } from '../../../domain/trip';
import { useLanguage } from '../../../hooks/useLanguage';
import { useServices } from '../../../hooks/useStores';
import { useTheme } from '../../../theme/ThemeContext';

interface StopTimeFieldProps {
  value: string | null;
  /** Selects the time that the picker starts from. */
  activity: Activity;
  onChange: (time: string | null) => void;
}

export function StopTimeField({
  value,
  activity,
  onChange,
}: StopTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isDark } = useTheme();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isTimeSuggested = useRef(false);

  function togglePicker(): void {
    // An inline wheel reports only changes, so its first value is set here.
    isTimeSuggested.current = value === null;
    onChange(value ?? (activity === 'stargazing' ? '21:00' : '09:00'));
    setIsPickerOpen(!isPickerOpen);
  }

  function changeTime(time: string): void {
    isTimeSuggested.current = false;
    onChange(time);
  }

  function closeDialog(): void {
    if (isTimeSuggested.current) {
      onChange(null);
    }
    setIsPickerOpen(false);
  }

  function clearTime(): void {
    onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <FormField label={t('trips.editor.stopTime')}>
      <ChipGroup>
        <Chip
          label={t('trips.editor.allDay')}
          isSelected={value === null}
          onPress={clearTime}
        />
        <Chip
          icon="clock-outline"
          label={value ?? t('trips.editor.setTime')}
          isSelected={value !== null}
          onPress={togglePicker}
        />
      </ChipGroup>
      {isPickerOpen && value !== null && (
        <TimePicker
          value={value}
          language={language}
          isDark={isDark}
          onChange={changeTime}
          onClose={closeDialog}
        />
      )}
    </FormField>
  );
}
