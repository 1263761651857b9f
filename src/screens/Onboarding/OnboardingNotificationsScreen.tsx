import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { useStores } from '../../hooks/useStores';
import { OnboardingPage } from './OnboardingPage';

export function OnboardingNotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { notifier, settings } = useStores();

  function finishOnboarding(): void {
    void settings.update({ hasCompletedOnboarding: true });
  }

  return (
    <OnboardingPage
      condition="thunderstorm"
      title={t('onboarding.notifications.title')}
      tagline={t('onboarding.notifications.tagline')}
      buttons={
        <>
          <Button
            label={t('settings.notifications.allow')}
            icon="bell-outline"
            onPress={() =>
              notifier.requestPermission().finally(finishOnboarding)
            }
          />
          <Button
            label={t('onboarding.notNow')}
            variant="plain"
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <ListRow
        icon="bell-ring-outline"
        title={t('onboarding.places.title')}
        subtitle={t('onboarding.places.text')}
      />
      <ListRow
        icon="tune-variant"
        title={t('onboarding.kinds.title')}
        subtitle={t('onboarding.kinds.text')}
      />
    </OnboardingPage>
  );
}
