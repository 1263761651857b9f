import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { createLinearScale } from '../../components/chart/geometry';
import { getSpeciesByIds } from '../../domain/species';
import type { Spot } from '../../domain/spot';
import { findForecastLow } from '../../domain/spotCaution';
import type { WeatherSnapshot } from '../../domain/weather';
import { useStores } from '../../hooks/useStores';
import { SPACE } from '../../theme/metrics';
import { SpeciesRow } from './SpeciesRow';
import { useSpotFormatter } from './useSpotFormatter';

const SCALE_MARGIN_C = 3;

/** Sea temperature against each chosen species' range. */
export const SpeciesCard = observer(function SpeciesCard({
  spot,
  snapshot,
}: {
  spot: Spot;
  snapshot: WeatherSnapshot;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now } = useStores().clock;
  const { formatSeaTemperature, formatTemperature } = useSpotFormatter();
  const { seaTempC } = snapshot;
  const isLandFarm = spot.type === 'land';
  const chosenSpecies = getSpeciesByIds(spot.speciesIds);
  const airTempC = isLandFarm
    ? (findForecastLow(snapshot, now)?.tempC ?? null)
    : null;
  const temperaturesC = [
    seaTempC,
    airTempC,
    ...chosenSpecies.flatMap(({ tempMinC, tempMaxC }) => [tempMinC, tempMaxC]),
  ].filter((tempC) => tempC !== null);
  const toPercent = createLinearScale(
    [
      Math.min(...temperaturesC) - SCALE_MARGIN_C,
      Math.max(...temperaturesC) + SCALE_MARGIN_C,
    ],
    [0, 100],
  );

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {isLandFarm && seaTempC === null
            ? t('fisheries.species.title')
            : t('fisheries.species.seaTemperature')}
        </AppText>
        {seaTempC === null ? (
          <AppText variant="caption" isMuted>
            {t('fisheries.noSeaData')}
          </AppText>
        ) : (
          <AppText variant="numeral">{formatSeaTemperature(seaTempC)}</AppText>
        )}
      </View>
      {chosenSpecies.map((species) => (
        <SpeciesRow
          key={species.id}
          species={species}
          seaTempC={seaTempC}
          airTempC={airTempC}
          toPercent={toPercent}
        />
      ))}
      {chosenSpecies.length > 0 && airTempC !== null && (
        <AppText variant="caption" isMuted>
          {t('fisheries.species.airMarker', {
            temperature: formatTemperature(airTempC),
          })}
        </AppText>
      )}
      {isLandFarm && seaTempC !== null && (
        <AppText variant="caption" isMuted>
          {t('fisheries.species.notPond')}
        </AppText>
      )}
      {chosenSpecies.length === 0 && (
        <Button
          variant="secondary"
          icon="fish"
          label={t('fisheries.species.choose')}
          onPress={() => navigation.navigate('SpotEditor', { spotId: spot.id })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
