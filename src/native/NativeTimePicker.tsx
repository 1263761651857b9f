import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { TimePickerProps } from '../services/timePicker';

// The pickers work in the device's time zone. A fixed date avoids daylight saving gaps.
function parseTime(time: string): Date {
  return dayjs(`2001-01-15T${time}`).toDate();
}

function formatTime(date: Date): string {
  return dayjs(date).format('HH:mm');
}

// The library's component resets an open dialog whenever a handler prop changes.
function TimeDialog({ value, onChange, onClose }: TimePickerProps) {
  const confirmTime = useEffectEvent((date: Date) => {
    onChange(formatTime(date));
    onClose();
  });
  const closeDialog = useEffectEvent(() => onClose());
  const getInitialDate = useEffectEvent(() => parseTime(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: getInitialDate(),
      onValueChange: (_event, date) => confirmTime(date),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

function TimeWheel({ value, language, isDark, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      value={parseTime(value)}
      onValueChange={(_event, date) => onChange(formatTime(date))}
    />
  );
}

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? (
    <TimeDialog {...props} />
  ) : (
    <TimeWheel {...props} />
  );
}
