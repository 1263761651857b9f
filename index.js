import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import {
  registerHeadlessSync,
  scheduleBackgroundSync,
} from './src/native/backgroundSync';
import { createNativeServices } from './src/native/services';
import { AppStores } from './src/stores/AppStores';

const stores = new AppStores(createNativeServices());
const syncWarnings = () => stores.notifier.syncInBackground();

function Root() {
  // Not at module level: that also runs in a headless task, which rescheduling can cancel.
  useEffect(() => {
    void scheduleBackgroundSync(syncWarnings);
  }, []);
  return <App stores={stores} />;
}

registerHeadlessSync(syncWarnings);
AppRegistry.registerComponent(appName, () => Root);
