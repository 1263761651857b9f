import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { DetailView } from '../../components/content/DetailView';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { Screen } from '../../components/Screen';
import { useDetail } from '../../hooks/useContent';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { getRemoteData } from '../../stores/RemoteCache';
import { PanoramaViewer } from './PanoramaViewer';
import { StationPicture } from './StationPicture';

export const PanoramaScreen = observer(function PanoramaScreen({
  route,
}: ScreenProps<'Panorama'>) {
  const { t } = useTranslation();
  const { content } = useStores();
  const state = useDetail(content.stationDetails, route.params.stationId);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const station = getRemoteData(state);

  if (station && station.panoramaUrl !== failedUrl) {
    return (
      <PanoramaViewer
        key={station.panoramaUrl}
        station={station}
        onFailure={() => setFailedUrl(station.panoramaUrl)}
      />
    );
  }
  return (
    <Screen
      title={t('stations.panorama.title')}
      subtitle={station?.name}
      footer={
        station && (
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => setFailedUrl(null)}
          />
        )
      }
    >
      <DetailView state={state}>
        {(detail) => (
          <>
            <StationPicture station={detail} />
            <Note
              tone="advisory"
              icon="alert-circle-outline"
              text={t('stations.panorama.failed')}
            />
            {detail.panoramaHotspots.length > 0 && (
              <Card title={t('stations.panorama.instruments')}>
                {detail.panoramaHotspots.map(({ id, title, text }, index) => (
                  <Fragment key={id}>
                    {index > 0 && <Divider />}
                    <ListRow title={title} subtitle={text} />
                  </Fragment>
                ))}
              </Card>
            )}
          </>
        )}
      </DetailView>
    </Screen>
  );
});
