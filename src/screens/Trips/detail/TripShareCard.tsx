import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { ShareCard } from '../../../components/ShareCard';
import { WarningCheckNote } from '../../../components/warnings/WarningCheckNote';
import { getTaiwanDate } from '../../../domain/taiwanTime';
import type { Trip } from '../../../domain/trip';
import { formatTime, joinParts } from '../../../i18n/formatter';
import { SPACE } from '../../../theme/metrics';
import { useTripFormatter } from '../useTripFormatter';
import { SharedStop } from './SharedStop';
import { useTripSnapshots } from './useTripSnapshots';

// Messaging apps shrink an image by its longer side, so a long trip grows sideways.
const MAX_STOPS_PER_COLUMN = 10;
const FIRST_COLUMN_WIDTH = 390;
const NEXT_COLUMN_WIDTH = 354;

/** Mount it after `trips.loadWeather(trip)` has resolved. */
export const TripShareCard = observer(function TripShareCard({
  trip,
  onFinish,
}: {
  trip: Trip;
  onFinish: () => void;
}) {
  const { t } = useTranslation();
  const formatter = useTripFormatter();
  const { snapshotsByStopId, oldest } = useTripSnapshots(trip);
  const summary = formatter.formatSummary(trip);
  const columnCount = Math.ceil(trip.stops.length / MAX_STOPS_PER_COLUMN);
  const rowCount = Math.ceil(trip.stops.length / columnCount);
  const columns = Array.from({ length: columnCount }, (_, index) =>
    trip.stops.slice(index * rowCount, (index + 1) * rowCount),
  );
  const footnote = oldest
    ? [
        t('trips.share.forecastTime', {
          unit: formatter.temperatureUnit === 'celsius' ? '°C' : '°F',
          time: `${formatter.formatDate(getTaiwanDate(oldest.forecastTime))} ${formatTime(oldest.forecastTime)}`,
        }),
        formatter.formatAttribution(oldest.snapshot),
      ].join('\n')
    : t('trips.share.noForecast');
  return (
    <ShareCard
      service="travel"
      title={trip.title}
      subtitle={summary}
      footnote={footnote}
      message={joinParts(trip.title, summary)}
      width={FIRST_COLUMN_WIDTH + (columnCount - 1) * NEXT_COLUMN_WIDTH}
      onFinish={onFinish}
    >
      <View style={styles.columns}>
        {columns.map((stops, columnIndex) => (
          <Card key={columnIndex} style={styles.column}>
            {stops.map((stop, index) => (
              <Fragment key={stop.id}>
                {index > 0 && <Divider />}
                <SharedStop
                  stop={stop}
                  snapshot={snapshotsByStopId.get(stop.id) ?? null}
                />
              </Fragment>
            ))}
          </Card>
        ))}
      </View>
      <WarningCheckNote />
    </ShareCard>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
