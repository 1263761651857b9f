import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../src/components/AppText';
import { Button } from '../src/components/Button';
import { Card } from '../src/components/Card';
import { Dialog } from '../src/components/Dialog';
import { pressNotification } from './standIns/browserServices';
import { systemLog } from './standIns/systemLog';

/** The newest of `entries` until it is dismissed. */
function useLatestEntry<Entry>(
  entries: readonly Entry[],
): [Entry | undefined, () => void] {
  const [dismissedCount, setDismissedCount] = useState(0);
  return [
    entries.slice(dismissedCount).at(-1),
    () => setDismissedCount(entries.length),
  ];
}

/** Shows what a phone's own interface would: notifications, the share sheet and opened links. */
export const SystemOverlay = observer(function SystemOverlay() {
  const [notification, dismissNotification] = useLatestEntry(
    systemLog.notifications,
  );
  const [share, dismissShare] = useLatestEntry(systemLog.shares);
  const [url, dismissUrl] = useLatestEntry(systemLog.openedUrls);
  return (
    <>
      {notification && (
        <Card
          title={notification.title}
          style={styles.notification}
          onPress={() => {
            dismissNotification();
            pressNotification(notification.id);
          }}
        >
          <AppText variant="detail">{notification.body}</AppText>
        </Card>
      )}
      <Dialog
        isVisible={share !== undefined}
        title="System share sheet"
        onDismiss={dismissShare}
      >
        {share?.imageUri && <img alt="Shared card" src={share.imageUri} />}
        <AppText variant="detail">{share?.message}</AppText>
        <Button label="Close" variant="plain" onPress={dismissShare} />
      </Dialog>
      <Dialog
        isVisible={url !== undefined}
        title="The phone would open"
        onDismiss={dismissUrl}
      >
        <AppText>{url}</AppText>
        <Button label="Close" variant="plain" onPress={dismissUrl} />
      </Dialog>
    </>
  );
});

const styles = StyleSheet.create({
  notification: { position: 'absolute', top: 48, left: 8, right: 8, gap: 2 },
});
