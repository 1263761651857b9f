import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewDirection } from '../../domain/panoramaMessages';
import { integrateRotation } from '../../domain/panoramaTurn';
import { useStores } from '../../hooks/useStores';

/** While switched on and focused, reports each turn of the phone. */
export function useGyroscopeTurns(onTurn: (turn: ViewDirection) => void): {
  isOn: boolean;
  toggle: () => void;
} {
  const { t } = useTranslation();
  const { services, toasts } = useStores();
  const isFocused = useIsFocused();
  const [isOn, setIsOn] = useState(false);

  const reportTurn = useEffectEvent(onTurn);
  const reportUnavailable = useEffectEvent(() => {
    setIsOn(false);
    toasts.showError(t('stations.panorama.noGyroscope'));
  });
  useEffect(() => {
    if (!isOn || !isFocused) {
      return;
    }
    let previousTimestampMs: number | null = null;
    return services.gyroscope.watch(
      (rate) => {
        if (previousTimestampMs !== null) {
          reportTurn(
            integrateRotation(rate, rate.timestampMs - previousTimestampMs),
          );
        }
        previousTimestampMs = rate.timestampMs;
      },
      () => reportUnavailable(),
    );
  }, [isOn, isFocused, services]);

  function toggle(): void {
    if (!isOn) {
      toasts.showInfo(t('stations.panorama.gyroscopeOn'));
    }
    setIsOn(!isOn);
  }

  return { isOn, toggle };
}
