import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Note } from '../../components/Note';
import { LightStatusBar } from '../../components/ScreenFrame';
import { VerticalGradient } from '../../components/VerticalGradient';
import panoramaPage from '../../data/generated/panoramaPage.json';
import type { Station } from '../../domain/station';
import { useStores } from '../../hooks/useStores';
import { DARK_PALETTE } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { HotspotGuide } from './HotspotGuide';
import { PanoramaHeader } from './PanoramaHeader';
import { useGyroscopeTurns } from './useGyroscopeTurns';
import { usePanoramaPage } from './usePanoramaPage';

/** Keeps the status bar readable over a bright sky. */
const SCRIM_STOPS = [
  { offset: 0, color: DARK_PALETTE.background, opacity: 0.55 },
  { offset: 1, color: DARK_PALETTE.background, opacity: 0 },
];

export function PanoramaViewer({
  station,
  onFailure,
}: {
  station: Station;
  onFailure: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api, WebPage } = useStores().services;
  const insets = useSafeAreaInsets();
  const page = usePanoramaPage(station, onFailure);
  const gyroscope = useGyroscopeTurns(page.turnBy);

  const hint =
    station.panoramaHotspots.length > 0
      ? t('stations.panorama.hotspotHint')
      : t('stations.panorama.hint');

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <WebPage
        ref={page.pageRef}
        html={panoramaPage.html}
        baseUrl={api.baseUrl}
        accessibilityLabel={t('stations.panorama.label', {
          name: station.name,
        })}
        onMessage={page.handleMessage}
        onError={onFailure}
        style={StyleSheet.absoluteFill}
      />
      <VerticalGradient stops={SCRIM_STOPS} style={styles.scrim} />
      {!page.isLoaded && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={DARK_PALETTE.text}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.controls, { marginTop: insets.top }]}>
        <PanoramaHeader
          station={station}
          isLoaded={page.isLoaded}
          isGyroscopeOn={gyroscope.isOn}
          onToggleGyroscope={gyroscope.toggle}
        />
      </View>
      {page.isLoaded && (
        <View style={[styles.controls, { marginBottom: insets.bottom }]}>
          {!page.hasInteracted && (
            <Note icon="gesture-swipe-horizontal" text={hint} />
          )}
          <HotspotGuide
            hotspots={station.panoramaHotspots}
            selectedIndex={page.hotspotIndex}
            onSelect={page.selectHotspot}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: DARK_PALETTE.background,
  },
  scrim: { bottom: 'auto', height: 130 },
  controls: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
