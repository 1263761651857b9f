import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  PICTURE_ASPECT_RATIO,
  RemoteImage,
} from '../../components/content/RemoteImage';
import { Pill } from '../../components/Note';
import type { StationSummary } from '../../domain/station';
import { RADIUS, SPACE } from '../../theme/metrics';
import { SETTING_ICONS } from './stationIcons';

export function StationPicture({
  station,
}: {
  station: StationSummary;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <RemoteImage
        url={station.imageUrl}
        description={t('stations.pictureOf', { name: station.name })}
        fallbackIcon={SETTING_ICONS[station.setting]}
        style={styles.picture}
      />
      {station.isImageIllustration && (
        <View style={styles.label}>
          <Pill tone="neutral" text={t('stations.illustration')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: RADIUS.card },
  label: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm },
});
