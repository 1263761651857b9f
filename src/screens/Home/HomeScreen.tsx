import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '../../components/ScreenFrame';
import { SkeletonCard } from '../../components/Skeleton';
import { SkyBackdrop } from '../../components/SkyBackdrop';
import { WarningBanner } from '../../components/warnings/WarningBanner';
import { DailyForecastCard } from '../../components/weather/DailyForecastCard';
import { getSunPhase } from '../../domain/astronomy';
import type { HomePlace } from '../../domain/homePlace';
import { isForecastStale, isSnapshotStale } from '../../domain/weather';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRefresh, useSnapshot } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { getRemoteData } from '../../stores/RemoteCache';
import { MAX_CONTENT_WIDTH, SPACE } from '../../theme/metrics';
import {
  SKY_PALETTES,
  SKY_TEXT_COLOR,
  isRaining,
  selectSky,
} from '../../theme/sky';
import { Greyed } from '../../theme/ThemeContext';
import { useNotificationTaps } from '../Warnings/useNotificationTaps';
import { ConditionTiles } from './ConditionTiles';
import { CurrentWeather } from './CurrentWeather';
import { HomeHeader } from './HomeHeader';
import { ServiceTiles } from './ServiceTiles';
import { SourceFooter } from './SourceFooter';

const OVERSCROLL_HEIGHT = 1000;

const HomeContent = observer(function HomeContent({
  place,
}: {
  place: HomePlace;
}) {
  const stores = useStores();
  const { now } = stores.clock;
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const refreshControl = useRefreshControl(
    () => stores.place.refresh().then(refresh),
    {
      tintColor: SKY_TEXT_COLOR,
      style: styles.refreshControl,
    },
  );

  const state = useSnapshot(place);
  const snapshot = getRemoteData(state);
  const isStale = snapshot !== null && isSnapshotStale(snapshot, now);
  const condition = snapshot?.condition ?? null;
  const sky = isStale
    ? 'outdated'
    : selectSky(condition, getSunPhase(place, now));
  const skyTop = { backgroundColor: SKY_PALETTES[sky].top };

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={[skyTop, { height: insets.top }]} />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.xl }}
      >
        <View style={[styles.overscroll, skyTop]} />
        <View>
          <SkyBackdrop sky={sky} hasRain={!isStale && isRaining(condition)} />
          <View style={[styles.column, styles.skyContent]}>
            <HomeHeader place={place} />
            <Greyed isGreyed={isStale}>
              <CurrentWeather place={place} state={state} />
            </Greyed>
          </View>
        </View>
        <View style={[styles.column, styles.cards]}>
          <WarningBanner townshipCode={place.townshipCode} />
          <ServiceTiles />
          {state.status === 'loading' && <SkeletonCard bodyHeight={260} />}
          {snapshot && (
            <Greyed isGreyed={isStale}>
              <Greyed
                isGreyed={isForecastStale(snapshot.dataSources.forecast, now)}
              >
                <DailyForecastCard snapshot={snapshot} />
              </Greyed>
              <ConditionTiles place={place} snapshot={snapshot} />
              <SourceFooter snapshot={snapshot} />
            </Greyed>
          )}
        </View>
      </ScrollView>
    </View>
  );
});

export const HomeScreen = observer(function HomeScreen() {
  const navigation = useNavigation();
  const { current, deviceLocation } = useStores().place;
  useNotificationTaps();

  const hasLeftTaiwan =
    current?.source === 'device' && deviceLocation?.status === 'outside';
  useEffect(() => {
    if (hasLeftTaiwan && navigation.isFocused()) {
      navigation.navigate('PlacePicker');
    }
  }, [hasLeftTaiwan, navigation]);

  return current && <HomeContent place={current} />;
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // iOS draws the spinner behind the content, where the overscroll fill would hide it.
  refreshControl: { zIndex: 1 },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    right: 0,
    left: 0,
    height: OVERSCROLL_HEIGHT,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACE.lg,
  },
  skyContent: { paddingBottom: 70 },
  cards: { gap: 10, marginTop: -20 },
});
