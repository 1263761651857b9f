import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { ConfirmDialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { LANGUAGES, LANGUAGE_NAMES } from '../../domain/language';
import { APPEARANCES, TEXT_SIZES } from '../../domain/settings';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../../domain/units';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { NotificationSettings } from './NotificationSettings';
import { SettingChoice } from './SettingChoice';

export const SettingsScreen = observer(function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const stores = useStores();
  const { settings } = stores;
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function clearLocalData(): void {
    setIsConfirmingClear(false);
    void stores.clearLocalData();
  }

  return (
    <Screen title={t('settings.title')}>
      <Card title={t('settings.display')}>
        <SettingChoice
          label={t('settings.language')}
          options={LANGUAGES}
          selected={settings.current.language}
          formatOption={(language) => LANGUAGE_NAMES[language]}
          onSelect={(language) => settings.update({ language })}
        />
        <SettingChoice
          label={t('settings.appearance')}
          options={APPEARANCES}
          selected={settings.current.appearance}
          formatOption={(appearance) => t(`settings.appearances.${appearance}`)}
          onSelect={(appearance) => settings.update({ appearance })}
        />
        <SettingChoice
          label={t('settings.textSize')}
          options={TEXT_SIZES}
          selected={settings.current.textSize}
          formatOption={(textSize) => t(`settings.textSizes.${textSize}`)}
          onSelect={(textSize) => settings.update({ textSize })}
        />
      </Card>
      <Card title={t('settings.units')}>
        <SettingChoice
          label={t('settings.temperature')}
          options={TEMPERATURE_UNITS}
          selected={settings.current.temperatureUnit}
          formatOption={(unit) => t(`settings.temperatureUnits.${unit}`)}
          onSelect={(temperatureUnit) => settings.update({ temperatureUnit })}
        />
        <SettingChoice
          label={t('settings.windSpeed')}
          options={WIND_UNITS}
          selected={settings.current.windUnit}
          formatOption={(unit) => t(`settings.windUnits.${unit}`)}
          onSelect={(windUnit) => settings.update({ windUnit })}
        />
      </Card>
      <NotificationSettings />
      <Card>
        <ListRow
          icon="information-outline"
          title={t('settings.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <Divider />
        <ListRow
          icon="delete-outline"
          title={t('settings.clear.action')}
          trailing={null}
          onPress={() => setIsConfirmingClear(true)}
        />
      </Card>
      <ConfirmDialog
        isVisible={isConfirmingClear}
        title={t('settings.clear.title')}
        message={t('settings.clear.message')}
        confirmLabel={t('settings.clear.confirm')}
        onConfirm={clearLocalData}
        onDismiss={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
});
