import { useMemo } from 'react';
import { createPlaceIndex, type IndexedPlace } from '../../domain/placeIndex';
import { useLanguage } from '../../hooks/useLanguage';
import { useRemote } from '../../hooks/useRemote';
import { useStores } from '../../hooks/useStores';
import { FORECAST_POINT_LIST_KEY } from '../../stores/ForecastPointStore';
import { getRemoteData, type RemoteState } from '../../stores/RemoteCache';

/** The bundled places, and the server's as they arrive. The caller must be an `observer`. */
export function usePlaceIndex(): {
  index: IndexedPlace[];
  pointStatus: RemoteState<unknown>['status'];
} {
  const language = useLanguage();
  const { content, forecastPoints } = useStores();
  const pointState = useRemote(forecastPoints.lists, FORECAST_POINT_LIST_KEY);
  const points = getRemoteData(pointState);
  const stations = getRemoteData(useRemote(content.stations, language));
  const index = useMemo(
    () =>
      createPlaceIndex({
        points: points ?? [],
        stations: stations ?? [],
        language,
      }),
    [points, stations, language],
  );
  return { index, pointStatus: pointState.status };
}
