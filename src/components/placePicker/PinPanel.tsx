import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Place } from '../../domain/placeIndex';
import { SPACE } from '../../theme/metrics';
import { Button } from '../Button';
import { Note } from '../Note';
import { PlaceRow } from './PlaceRow';

interface PinPanelProps {
  /** Null when the pin is outside the coverage. */
  place: Place | null;
  onPick: (place: Place) => void;
  onClear: () => void;
}

export function PinPanel({
  place,
  onPick,
  onClear,
}: PinPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {place ? (
        <>
          <PlaceRow place={place} />
          <Button
            label={t('trips.picker.usePin')}
            icon="check"
            onPress={() => onPick(place)}
            style={styles.confirm}
          />
        </>
      ) : (
        <Note
          icon="map-marker-off-outline"
          tone="high"
          text={t('trips.picker.outside')}
        />
      )}
      <Button
        label={t('trips.picker.clearPin')}
        variant="plain"
        onPress={onClear}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs, padding: SPACE.lg, paddingBottom: SPACE.sm },
  confirm: { marginTop: SPACE.md },
});
