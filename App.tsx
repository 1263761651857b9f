import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
  type Metrics,
} from 'react-native-safe-area-context';
import { AppFailure } from './src/components/AppFailure';
import { ToastHost } from './src/components/ToastHost';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from './src/hooks/useReducedMotion';
import { StoresContext, useStores } from './src/hooks/useStores';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppStores } from './src/stores/AppStores';
import { useTheme } from './src/theme/ThemeContext';
import { ThemeProvider } from './src/theme/ThemeProvider';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <AppFailure cause="crash" onRetry={resetErrorBoundary} />;
}

const AppContent = observer(function AppContent() {
  const stores = useStores();
  const { status } = stores;
  const { colors, isDark } = useTheme();

  useEffect(() => {
    if (status === 'loading') {
      void stores.load();
      return;
    }
    void stores.services.device.hideSplashScreen();
    return status === 'ready' ? stores.start() : undefined;
  }, [stores, status]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={CrashFallback}>
        {status === 'ready' && <RootNavigator />}
        {status === 'failed' && (
          <AppFailure cause="storage" onRetry={() => stores.load()} />
        )}
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
});

interface AppProps {
  stores: AppStores;
  initialMetrics?: Metrics | null;
}

export function App({
  stores,
  initialMetrics = initialWindowMetrics,
}: AppProps): ReactElement {
  const isMotionReduced = useSystemReducedMotion();
  return (
    <StoresContext value={stores}>
      <I18nextProvider i18n={stores.i18n}>
        <ReducedMotionContext value={isMotionReduced}>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <ThemeProvider>
              <AppContent />
            </ThemeProvider>
          </SafeAreaProvider>
        </ReducedMotionContext>
      </I18nextProvider>
    </StoresContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
