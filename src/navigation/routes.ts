import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CampusRoutes } from '../screens/Campus/routes';
import type { FisheriesRoutes } from '../screens/Fisheries/routes';
import type { HealthRoutes } from '../screens/Health/routes';
import type { ScienceRoutes } from '../screens/Science/routes';
import type { StationsRoutes } from '../screens/Stations/routes';
import type { TripsRoutes } from '../screens/Trips/routes';
import type { WarningsRoutes } from '../screens/Warnings/routes';

export type Routes = {
  Welcome: undefined;
  OnboardingPlace: undefined;
  OnboardingNotifications: undefined;
  Home: undefined;
  PlacePicker: undefined;
  Settings: undefined;
  Credits: undefined;
} & CampusRoutes &
  FisheriesRoutes &
  HealthRoutes &
  ScienceRoutes &
  StationsRoutes &
  TripsRoutes &
  WarningsRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
