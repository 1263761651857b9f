import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Note } from '../../../components/Note';
import { FormField } from '../../../components/TextField';
import {
  countTripDays,
  isWithinTrip,
  type TripDraft,
  type TripStop,
} from '../../../domain/trip';
import {
  changeStartDate,
  clampToTrip,
  shiftStopsIntoTrip,
} from '../../../domain/tripSchedule';
import { joinParts } from '../../../i18n/formatter';
import { SPACE } from '../../../theme/metrics';
import { DateButton } from './DateButton';
import { TripCalendar } from './TripCalendar';
import { useErrorText } from './useErrorText';

const DATE_FIELDS = ['startDate', 'endDate'] as const;

type DateField = (typeof DATE_FIELDS)[number];

export function DateFields(): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { control, formState, setValue, trigger } = useFormContext<TripDraft>();
  const [startDate, endDate, stops] = useWatch({
    control,
    name: ['startDate', 'endDate', 'stops'],
  });
  const [openField, setOpenField] = useState<DateField | null>(null);
  const dates = { startDate, endDate };
  const dayCount = countTripDays(dates);
  const error = getErrorText(formState.errors.endDate);
  const strayStopCount = stops.filter(
    ({ date }) => !isWithinTrip(date, dates),
  ).length;
  // With one stop, shifting and moving to the nearest day are the same.
  const shiftedStops =
    strayStopCount > 0 && stops.length > 1 && shiftStopsIntoTrip(stops, dates);

  function selectDate(date: string): void {
    const nextDates =
      openField === 'startDate'
        ? changeStartDate(dates, date)
        : { startDate, endDate: date };
    for (const field of DATE_FIELDS) {
      setValue(field, nextDates[field], { shouldDirty: true });
    }
    void trigger(['endDate', 'stops']);
    setOpenField(openField === 'startDate' ? 'endDate' : null);
  }

  function setStops(nextStops: TripStop[]): void {
    setValue('stops', nextStops, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormField
        label={joinParts(
          t('trips.editor.dates'),
          dayCount > 0 && t('trips.dayCount', { count: dayCount }),
        )}
        error={error}
      >
        <View style={styles.buttons}>
          {DATE_FIELDS.map((field) => (
            <DateButton
              key={field}
              label={t(`trips.editor.${field}`)}
              date={dates[field]}
              isExpanded={field === openField}
              hasError={field === 'endDate' && error !== undefined}
              onPress={() => {
                Keyboard.dismiss();
                setOpenField(field === openField ? null : field);
              }}
            />
          ))}
        </View>
      </FormField>
      {openField && (
        <TripCalendar
          initialDate={dates[openField]}
          selectedDates={dates}
          onSelect={selectDate}
        />
      )}
      {dayCount > 0 && strayStopCount > 0 && (
        <>
          <Note
            icon="calendar-alert-outline"
            tone="high"
            text={t('trips.editor.strayStops', { count: strayStopCount })}
          />
          <Button
            label={t('trips.editor.moveStrayStops')}
            variant="secondary"
            onPress={() =>
              setStops(
                stops.map((stop) => ({
                  ...stop,
                  date: clampToTrip(stop.date, dates),
                })),
              )
            }
          />
          {shiftedStops && (
            <Button
              label={t('trips.editor.shiftStops')}
              variant="secondary"
              onPress={() => setStops(shiftedStops)}
            />
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
