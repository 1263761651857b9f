import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { createApiClient } from '../src/api/client';
import { createWebSocketPushService } from '../src/api/webSocketPushService';
import { StoresContext } from '../src/hooks/useStores';
import { navigationRef } from '../src/navigation/Stack';
import { AppStores } from '../src/stores/AppStores';
import { ScenarioPanel } from './ScenarioPanel';
import { activeScenarios, setScenario } from './scenarios';
import {
  device,
  gyroscope,
  location,
  notifications,
  share,
  storage,
} from './standIns/browserServices';
import { FakePushService } from './standIns/FakePushService';
import { createScenarioApi } from './standIns/scenarioApi';
import { StandInMapView } from './standIns/StandInMapView';
import { StandInTimePicker } from './standIns/StandInTimePicker';
import { StandInWebPage } from './standIns/StandInWebPage';
import { systemLog } from './standIns/systemLog';
import { SystemOverlay } from './SystemOverlay';

const rootTag = document.getElementById('root');
const baseUrl = rootTag?.dataset.apiUrl ?? '';
const hasControls = new URLSearchParams(window.location.search).has('controls');
const fakePush = activeScenarios.has('fakePush') ? new FakePushService() : null;

const stores = new AppStores({
  api: createScenarioApi(createApiClient(baseUrl)),
  device,
  gyroscope,
  location,
  notifications,
  push: fakePush ?? createWebSocketPushService({ baseUrl, notifications }),
  share,
  storage,
  MapView: activeScenarios.has('noMap') ? null : StandInMapView,
  TimePicker: StandInTimePicker,
  WebPage: StandInWebPage,
});

function Preview(): ReactElement {
  return (
    <>
      <App stores={stores} />
      {hasControls && (
        <StoresContext value={stores}>
          <I18nextProvider i18n={stores.i18n}>
            <ScenarioPanel push={fakePush} />
            <SystemOverlay />
          </I18nextProvider>
        </StoresContext>
      )}
    </>
  );
}

window.sunisle = {
  stores,
  navigation: navigationRef,
  setScenario,
  systemLog,
  fakePush,
};
AppRegistry.registerComponent('Sunisle', () => Preview);
AppRegistry.runApplication('Sunisle', { rootTag });
