import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../src/services/timePicker';

export function StandInTimePicker({
  value,
  isDark,
  onChange,
}: TimePickerProps): ReactElement {
  const style = {
    colorScheme: isDark ? 'dark' : 'light',
    font: '20px sans-serif',
    padding: 10,
    border: '1px solid #8886',
    borderRadius: 12,
  };
  return (
    <input
      type="time"
      data-testid="time-picker"
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}
