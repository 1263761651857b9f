import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipScroller } from '../../components/Chip';
import type { PanoramaHotspot } from '../../domain/station';
import { SPACE } from '../../theme/metrics';

const MAX_TEXT_HEIGHT_RATIO = 0.22;

interface HotspotGuideProps {
  hotspots: readonly PanoramaHotspot[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Matches the number that the page draws on the hotspot's marker. */
function formatHotspotTitle({ title }: PanoramaHotspot, index: number): string {
  return `${index + 1}. ${title}`;
}

/** The hotspots as native controls: their names, below the explanation of the selected one. */
export function HotspotGuide({
  hotspots,
  selectedIndex,
  onSelect,
}: HotspotGuideProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_TEXT_HEIGHT_RATIO;
  const selected = selectedIndex === null ? null : hotspots[selectedIndex];
  return (
    <>
      {selected && (
        <Card style={styles.card}>
          <View style={styles.header}>
            <AppText variant="cardTitle" role="heading" style={styles.title}>
              {selected.title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => onSelect(null)}
            />
          </View>
          <ScrollView key={selected.id} style={{ maxHeight }}>
            <AppText>{selected.text}</AppText>
          </ScrollView>
        </Card>
      )}
      <ChipScroller>
        {hotspots.map((hotspot, index) => (
          <Chip
            key={hotspot.id}
            label={formatHotspotTitle(hotspot, index)}
            isSelected={index === selectedIndex}
            onPress={() => {
              onSelect(index);
              AccessibilityInfo.announceForAccessibility(hotspot.text);
            }}
          />
        ))}
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACE.md,
  },
  title: { flex: 1 },
});
