import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { UseLocationButton } from '../../components/LocationControls';
import { SpringPressable } from '../../components/SpringPressable';
import { LANGUAGE_NAMES } from '../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { SKY_TEXT_COLOR } from '../../theme/sky';
import { OnboardingPage } from './OnboardingPage';

function LanguageSwitch(): ReactElement {
  const { settings } = useStores();
  const otherLanguage = useLanguage() === 'en' ? 'zh-TW' : 'en';
  return (
    <SpringPressable
      aria-label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => settings.update({ language: otherLanguage })}
      style={styles.languageSwitch}
    >
      <Icon name="translate" size={18} color={SKY_TEXT_COLOR} />
      <AppText variant="label" color={SKY_TEXT_COLOR}>
        {LANGUAGE_NAMES[otherLanguage]}
      </AppText>
    </SpringPressable>
  );
}

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { place } = useStores();

  async function followDevice(): Promise<void> {
    const isLocated = await place.followDevice();
    navigation.navigate(
      isLocated ? 'OnboardingNotifications' : 'OnboardingPlace',
    );
  }

  return (
    <OnboardingPage
      condition="mostly_clear"
      title={t('common.appName')}
      tagline={t('onboarding.tagline')}
      action={<LanguageSwitch />}
      buttons={
        <>
          <UseLocationButton variant="primary" onPress={followDevice} />
          <Button
            label={t('onboarding.chooseManually')}
            variant="plain"
            onPress={() => navigation.navigate('OnboardingPlace')}
          />
        </>
      }
    >
      <ListRow
        icon="map-marker-outline"
        title={t('onboarding.location.title')}
        subtitle={t('onboarding.location.text')}
      />
      <ListRow
        icon="shield-lock-outline"
        title={t('onboarding.privacy.title')}
        subtitle={t('onboarding.privacy.text')}
      />
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  languageSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
});
