import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SectionTitle } from '../../../components/Card';
import { PlacePicker } from '../../../components/placePicker/PlacePicker';
import type { Place } from '../../../domain/placeIndex';
import {
  TRIP_LIMITS,
  type TripDraft,
  type TripStop,
} from '../../../domain/trip';
import {
  ACTIVITY_CATEGORIES,
  createStop,
  getStopPlace,
} from '../../../domain/tripDraft';
import { useStores } from '../../../hooks/useStores';
import { SPACE } from '../../../theme/metrics';
import { StopEditor } from './StopEditor';

export function StopList({
  onStopAdded,
}: {
  onStopAdded: (stop: TripStop) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { toasts } = useStores();
  const { control, getValues } = useFormContext<TripDraft>();
  const { value: stops, onChange: setStops } = useController({
    control,
    name: 'stops',
  }).field;
  const [expandedStopId, setExpandedStopId] = useState<string | null>(null);
  /** While the picker is open: the stop that it moves, or null for a new one. */
  const [picker, setPicker] = useState<{ stop: TripStop | null } | null>(null);

  function changeStop(stopId: string, changes: Partial<TripStop>): void {
    setStops(
      stops.map((stop) =>
        stop.id === stopId ? { ...stop, ...changes } : stop,
      ),
    );
  }

  function openPicker(stop: TripStop | null): void {
    const limit = TRIP_LIMITS.maxStopCount;
    if (!stop && stops.length >= limit) {
      toasts.showError(t('trips.editor.stopLimit', { limit }));
      return;
    }
    Keyboard.dismiss();
    setPicker({ stop });
  }

  function applyPlace(place: Place): void {
    setPicker(null);
    if (picker?.stop) {
      const { id, name } = picker.stop;
      // A pin has no name of its own, so the stop keeps the one that it has.
      changeStop(id, {
        ...getStopPlace(place),
        ...(place.kind === 'pin' && { name }),
      });
      return;
    }
    const stop = createStop(nanoid(), place, getValues());
    setStops([...stops, stop]);
    setExpandedStopId(stop.id);
    onStopAdded(stop);
  }

  return (
    <>
      <SectionTitle>{t('trips.editor.stops')}</SectionTitle>
      {stops.length === 0 && (
        <AppText variant="detail" isMuted style={styles.hint}>
          {t('trips.editor.noStops')}
        </AppText>
      )}
      {stops.map((stop, index) => (
        <StopEditor
          key={stop.id}
          stop={stop}
          index={index}
          isExpanded={stop.id === expandedStopId}
          onToggle={() =>
            setExpandedStopId(stop.id === expandedStopId ? null : stop.id)
          }
          onChange={(changes) => changeStop(stop.id, changes)}
          onChangePlace={() => openPicker(stop)}
          onRemove={() => setStops(stops.filter(({ id }) => id !== stop.id))}
        />
      ))}
      <Button
        label={t('trips.editor.addStop')}
        icon="map-marker-plus-outline"
        variant="secondary"
        onPress={() => openPicker(null)}
      />
      {picker && (
        <PlacePicker
          preferredCategories={
            ACTIVITY_CATEGORIES[(picker.stop ?? getValues()).activity]
          }
          center={picker.stop ?? stops.at(-1)}
          onPick={applyPlace}
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACE.sm, marginHorizontal: SPACE.xs },
});
