import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { NotificationPermissionNote } from '../../components/NotificationPermissionNote';
import { WARNING_KINDS } from '../../domain/warningKind';
import { useStores } from '../../hooks/useStores';

export const NotificationSettings = observer(function NotificationSettings() {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <Card title={t('settings.notifications.title')}>
      <AppText variant="detail" isMuted>
        {t('settings.notifications.rule')}
      </AppText>
      <NotificationPermissionNote />
      <View>
        {WARNING_KINDS.map((kind) => (
          <ToggleRow
            key={kind}
            title={t(`warnings.kinds.${kind}`)}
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
