import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { LightStatusBar } from '../../components/ScreenFrame';
import { SkyBackdrop } from '../../components/SkyBackdrop';
import { WeatherSymbol } from '../../components/weather/WeatherSymbol';
import type { Condition } from '../../domain/weather';
import { MAX_CONTENT_WIDTH, SPACE } from '../../theme/metrics';
import {
  SKY_PALETTES,
  SKY_TEXT_COLOR,
  isRaining,
  selectSky,
} from '../../theme/sky';

interface OnboardingPageProps {
  condition: Condition;
  title: string;
  tagline: string;
  /** At the top right, over the sky. */
  action?: ReactNode;
  buttons: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({
  condition,
  title,
  tagline,
  action,
  buttons,
  children,
}: OnboardingPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const sky = selectSky(condition, 'day');
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View
        style={{ height: insets.top, backgroundColor: SKY_PALETTES[sky].top }}
      />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.sky}>
          <SkyBackdrop sky={sky} hasRain={isRaining(condition)} />
          <View style={styles.action}>{action}</View>
          <View style={styles.titles}>
            <AppText
              variant="title"
              role="heading"
              align="center"
              color={SKY_TEXT_COLOR}
            >
              {title}
            </AppText>
            <AppText align="center" color={SKY_TEXT_COLOR}>
              {tagline}
            </AppText>
          </View>
          <WeatherSymbol condition={condition} size={160} />
        </View>
        <View
          style={[styles.body, { paddingBottom: insets.bottom + SPACE.md }]}
        >
          {children}
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sky: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: 76,
  },
  action: { alignSelf: 'flex-end', minHeight: 52, paddingHorizontal: SPACE.lg },
  titles: { gap: SPACE.xs, paddingHorizontal: SPACE.xl },
  body: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.xl,
  },
  buttons: { gap: SPACE.xs, marginTop: SPACE.sm },
});
