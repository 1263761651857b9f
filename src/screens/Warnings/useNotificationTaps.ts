import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../hooks/useStores';

/** Opens the warning of a tapped notification, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useStores().services;
  useEffect(
    () =>
      notifications.onPress((warningId) =>
        navigation.navigate('WarningDetail', { warningId }),
      ),
    [navigation, notifications],
  );
}
