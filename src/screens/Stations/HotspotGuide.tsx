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

const MAX_TEXT_HEIGHT_RATIO = 0.28;

interface HotspotGuideProps {
  hotspots: readonly PanoramaHotspot[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Matches the number that the page draws on the hotspot's pin. */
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
          <ScrollView
            key={selected.id}
            style={{ maxHeight }}
            contentContainerStyle={styles.texts}
          >
            <AppText variant="cardTitle" role="heading">
              {selected.title}
            </AppText>
            <AppText>{selected.text}</AppText>
          </ScrollView>
          <View style={styles.close}>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => onSelect(null)}
            />
          </View>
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
  card: { flexDirection: 'row', gap: 0, paddingRight: SPACE.xs },
  texts: { gap: SPACE.xs },
  close: { marginTop: -SPACE.md },
});
