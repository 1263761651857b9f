import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Note';
import { SummaryRow } from '../../components/weather/SummaryRow';
import { getSpeciesFlag, type Species } from '../../domain/species';
import { useLanguage } from '../../hooks/useLanguage';
import { joinParts } from '../../i18n/formatter';
import { addOpacity } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { useSpotFormatter } from './useSpotFormatter';

const BAR_HEIGHT = 7;
const MARKER_SIZE = 15;

interface SpeciesRowProps {
  species: Species;
  seaTempC: number | null;
  /** The lowest forecast air temperature, drawn as a ring. It sets no flag. */
  airTempC: number | null;
  /** Maps a temperature to 0–100 along the bar; the same for every row. */
  toPercent: (tempC: number) => number;
}

export const SpeciesRow = observer(function SpeciesRow({
  species,
  seaTempC,
  airTempC,
  toPercent,
}: SpeciesRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { formatSpeciesRange } = useSpotFormatter();
  const flag = getSpeciesFlag(species, seaTempC);
  const startPercent = toPercent(species.tempMinC);
  return (
    <View accessible style={styles.row}>
      <SummaryRow
        title={species.name[language]}
        subtitle={joinParts(
          t('fisheries.species.range', { range: formatSpeciesRange(species) }),
          t(`fisheries.species.bases.${species.basis}`),
        )}
      >
        {flag && (
          <Pill
            text={t(`fisheries.species.${flag}`)}
            tone={flag === 'inRange' ? 'low' : 'high'}
          />
        )}
      </SummaryRow>
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <View
          style={[
            styles.range,
            {
              left: `${startPercent}%`,
              width: `${toPercent(species.tempMaxC) - startPercent}%`,
              backgroundColor: addOpacity(colors.tones.low.text, 0.62),
            },
          ]}
        />
        {airTempC !== null && (
          <View
            style={[
              styles.marker,
              {
                left: `${toPercent(airTempC)}%`,
                backgroundColor: colors.card,
                borderColor: colors.text,
              },
            ]}
          />
        )}
        {seaTempC !== null && (
          <View
            style={[
              styles.marker,
              {
                left: `${toPercent(seaTempC)}%`,
                backgroundColor: colors.text,
                borderColor: colors.card,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  track: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  range: {
    position: 'absolute',
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
  },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
