import { observer } from 'mobx-react-lite';
import { createContext, useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { AppText } from '../../../components/AppText';
import { getTaiwanDate } from '../../../domain/taiwanTime';
import { isWithinTrip, type TripDates } from '../../../domain/trip';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStores } from '../../../hooks/useStores';
import { addOpacity } from '../../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const DISC_SIZE = 38;

export interface CalendarSelection {
  selectedDates: TripDates;
  /** Days outside these are disabled. By default every day can be chosen. */
  allowedDates?: TripDates;
  onSelect: (date: string) => void;
}

/** The library memoizes its days, so the selection reaches them through a context. */
export const CalendarSelectionContext = createContext<CalendarSelection | null>(
  null,
);

/** Replaces the library's day, whose "today" is the device's and whose label is English. */
export const CalendarDay = observer(function CalendarDay({
  date,
}: {
  date?: DateData;
}) {
  const { colors } = useTheme();
  const { formatLongDate } = useFormatter();
  const today = getTaiwanDate(useStores().clock.now);
  const selection = useContext(CalendarSelectionContext);
  if (!date || !selection) {
    return null;
  }
  const { dateString, day } = date;
  const { selectedDates, allowedDates, onSelect } = selection;
  const isStart = dateString === selectedDates.startDate;
  const isEnd = dateString === selectedDates.endDate;
  const isEndpoint = isStart || isEnd;
  const isInRange = isWithinTrip(dateString, selectedDates);
  const isDisabled =
    allowedDates !== undefined && !isWithinTrip(dateString, allowedDates);
  return (
    <Pressable
      role="button"
      aria-label={formatLongDate(dateString)}
      aria-selected={isEndpoint || isInRange}
      disabled={isDisabled}
      onPress={() => onSelect(dateString)}
      style={({ pressed }) => [
        styles.day,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      {isInRange && (
        <View
          style={[
            styles.band,
            isStart && styles.bandStart,
            isEnd && styles.bandEnd,
            { backgroundColor: addOpacity(colors.accent, 0.16) },
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          dateString === today && { borderColor: colors.accent },
          isEndpoint && { backgroundColor: colors.accent },
        ]}
      >
        <AppText
          variant={isEndpoint ? 'label' : 'detail'}
          isMuted={dateString < today}
          color={isEndpoint ? colors.onAccent : undefined}
        >
          {day}
        </AppText>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
  },
  dimmed: { opacity: 0.35 },
  band: { position: 'absolute', left: 0, right: 0, height: DISC_SIZE },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
});
