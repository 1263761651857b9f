import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useStores } from '../hooks/useStores';
import { renderCampusScreens } from '../screens/Campus/routes';
import { renderFisheriesScreens } from '../screens/Fisheries/routes';
import { renderHealthScreens } from '../screens/Health/routes';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { PlacePickerScreen } from '../screens/Home/PlacePickerScreen';
import { OnboardingNotificationsScreen } from '../screens/Onboarding/OnboardingNotificationsScreen';
import { OnboardingPlaceScreen } from '../screens/Onboarding/OnboardingPlaceScreen';
import { WelcomeScreen } from '../screens/Onboarding/WelcomeScreen';
import { renderScienceScreens } from '../screens/Science/routes';
import { CreditsScreen } from '../screens/Settings/CreditsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { renderStationsScreens } from '../screens/Stations/routes';
import { renderTripsScreens } from '../screens/Trips/routes';
import { renderWarningsScreens } from '../screens/Warnings/routes';
import { useTheme } from '../theme/ThemeContext';
import { Stack, navigationRef } from './Stack';

export const RootNavigator = observer(function RootNavigator() {
  const { settings, place } = useStores();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors.background],
  );
  const isOnboarded =
    settings.current.hasCompletedOnboarding && place.current !== null;
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Credits" component={CreditsScreen} />
            {renderWarningsScreens()}
            {renderHealthScreens()}
            {renderTripsScreens()}
            {renderFisheriesScreens()}
            {renderCampusScreens()}
            {renderScienceScreens()}
            {renderStationsScreens()}
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen
              name="OnboardingPlace"
              component={OnboardingPlaceScreen}
            />
            <Stack.Screen
              name="OnboardingNotifications"
              component={OnboardingNotificationsScreen}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
