import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/TextField';
import { countTripDays, type TripDates } from '../../../domain/trip';
import { clampToTrip, listTripDates } from '../../../domain/tripSchedule';
import { useTripFormatter } from '../useTripFormatter';
import { TripCalendar } from './TripCalendar';

const MAX_CHIP_COUNT = 6;

interface StopDateFieldProps {
  value: string;
  tripDates: TripDates;
  onChange: (date: string) => void;
}

/** One chip for each day of a short trip, and a calendar for a long one. */
export const StopDateField = observer(function StopDateField({
  value,
  tripDates,
  onChange,
}: StopDateFieldProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useTripFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dayCount = countTripDays(tripDates);
  const hasChips = dayCount >= 1 && dayCount <= MAX_CHIP_COUNT;
  return (
    <FormField label={t('trips.editor.stopDate')}>
      <ChipGroup>
        {hasChips ? (
          listTripDates(tripDates).map((date) => (
            <Chip
              key={date}
              label={formatShortDate(date)}
              isSelected={date === value}
              onPress={() => onChange(date)}
            />
          ))
        ) : (
          <Chip
            icon="calendar-outline"
            label={formatShortDate(value)}
            isSelected
            onPress={() => setIsCalendarOpen(!isCalendarOpen)}
          />
        )}
      </ChipGroup>
      {!hasChips && isCalendarOpen && (
        <TripCalendar
          initialDate={clampToTrip(value, tripDates)}
          selectedDates={{ startDate: value, endDate: value }}
          allowedDates={tripDates}
          onSelect={(date) => {
            onChange(date);
            setIsCalendarOpen(false);
          }}
        />
      )}
    </FormField>
  );
});
