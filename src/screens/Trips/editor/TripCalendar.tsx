import dayjs from 'dayjs';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/Button';
import { SPACE } from '../../../theme/metrics';
import { ThemeContext, useTheme } from '../../../theme/ThemeContext';
import {
  CalendarDay,
  CalendarSelectionContext,
  type CalendarSelection,
} from './CalendarDay';

// Seven columns cannot hold larger text.
const MAX_GRID_TEXT_SCALE = 1.4;
const WEEKDAY_KEYS = [0, 1, 2, 3, 4, 5, 6] as const;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function WeekdayRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_KEYS.map((key) => (
        <AppText
          key={key}
          variant="caption"
          isMuted
          align="center"
          style={styles.fill}
        >
          {t(`trips.calendar.weekdays.day${key}`)}
        </AppText>
      ))}
    </View>
  );
}

/** A month that opens on `initialDate`, for use inside a `Card`. */
export function TripCalendar({
  initialDate,
  ...selection
}: CalendarSelection & { initialDate: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [month, setMonth] = useState(() => dayjs(initialDate).date(15));
  const monthDate = month.format('YYYY-MM-DD');
  const gridTheme = useMemo(
    () => ({
      ...theme,
      textScale: Math.min(theme.textScale, MAX_GRID_TEXT_SCALE),
    }),
    [theme],
  );
  return (
    <ThemeContext value={gridTheme}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            label={t('trips.calendar.previousMonth')}
            onPress={() => setMonth(month.subtract(1, 'month'))}
          />
          <AppText
            variant="cardTitle"
            role="heading"
            aria-live="polite"
            align="center"
            style={styles.fill}
          >
            {month.format(t('trips.calendar.monthPattern'))}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('trips.calendar.nextMonth')}
            onPress={() => setMonth(month.add(1, 'month'))}
          />
        </View>
        <CalendarSelectionContext value={selection}>
          {/* A new key changes the month without the library's English announcement. */}
          <Calendar
            key={monthDate}
            current={monthDate}
            hideExtraDays
            theme={CALENDAR_THEME}
            customHeader={WeekdayRow}
            dayComponent={CalendarDay}
          />
        </CalendarSelectionContext>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
