import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { useStores } from '../../hooks/useStores';

/** For a screen where alerts are on: says so when the phone would not show them. */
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
          text={t('campus.alerts.notAllowed')}
        />
        <Button
          variant="secondary"
          label={t(
            isBlocked ? 'common.openSystemSettings' : 'campus.alerts.allow',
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
