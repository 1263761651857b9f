import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useStores } from '../hooks/useStores';
import { Button } from './Button';
import { Note } from './Note';

/** Says when the phone would not show notifications, and offers the way to allow them. */
export const NotificationPermissionNote = observer(
  function NotificationPermissionNote() {
    const { t } = useTranslation();
    const { notifier, services } = useStores();
    if (notifier.permission === 'granted') {
      return null;
    }
    const isBlocked = notifier.permission === 'blocked';
    return (
      <>
        <Note
          icon="bell-off-outline"
          tone="advisory"
          text={t('settings.notifications.off')}
        />
        <Button
          variant="secondary"
          label={t(
            isBlocked
              ? 'common.openSystemSettings'
              : 'settings.notifications.allow',
          )}
          onPress={() =>
            isBlocked
              ? services.device.openSystemSettings()
              : notifier.requestPermission()
          }
        />
      </>
    );
  },
);
