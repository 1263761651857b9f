import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { Card } from './Card';
import { NotificationPermissionNote } from './NotificationPermissionNote';

/** For a list of saved places, while the phone would not show their notifications. */
export const NotificationPermissionCard = observer(
  function NotificationPermissionCard() {
    return (
      useStores().notifier.permission !== 'granted' && (
        <Card>
          <NotificationPermissionNote />
        </Card>
      )
    );
  },
);
