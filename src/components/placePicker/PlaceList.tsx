import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Place } from '../../domain/placeIndex';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Divider } from '../Card';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  places: readonly Place[];
  header: ReactNode;
  /** Shown when there are no `places`. */
  emptyText: string | null;
  onPick: (place: Place) => void;
}

export function PlaceList({
  places,
  header,
  emptyText,
  onPick,
}: PlaceListProps): ReactElement {
  return (
    <FlatList
      windowSize={5}
      data={places}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        emptyText === null ? null : (
          <AppText isMuted align="center" style={styles.empty}>
            {emptyText}
          </AppText>
        )
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PlaceRow place={item} onPress={() => onPick(item)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  header: { gap: SPACE.sm },
  row: { paddingVertical: SPACE.sm },
  empty: { padding: SPACE.xl },
});
