import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { WARNING_KINDS } from '../../domain/warningKind';
import { useStores } from '../../hooks/useStores';

export const NotificationSettings = observer(function NotificationSettings() {
  const { t } = useTranslation();
  const { notifier, services, settings } = useStores();
  return (
    <Card title={t('settings.notifications.title')}>
      <AppText variant="detail" isMuted>
        {t('settings.notifications.rule')}
      </AppText>
      {notifier.permission !== 'granted' && (
        <Note
          icon="bell-off-outline"
          tone="advisory"
          text={t('settings.notifications.off')}
        />
      )}
      {notifier.permission === 'requestable' && (
        <Button
          label={t('settings.notifications.allow')}
          variant="secondary"
          onPress={() => notifier.requestPermission()}
        />
      )}
      {notifier.permission === 'blocked' && (
        <Button
          label={t('common.openSystemSettings')}
          variant="secondary"
          onPress={() => services.device.openSystemSettings()}
        />
      )}
      <View>
        {WARNING_KINDS.map((kind) => (
          <ToggleRow
            key={kind}
            title={t(`weather.warningKinds.${kind}`)}
            isOn={settings.current.notifyTypes.includes(kind)}
            onChange={(isOn) => settings.setNotifyType(kind, isOn)}
          />
        ))}
      </View>
      <Divider />
      <AppText variant="caption" isMuted>
        {t('settings.notifications.limits')}
      </AppText>
    </Card>
  );
});
