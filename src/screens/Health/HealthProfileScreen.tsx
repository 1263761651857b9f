import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { Fragment, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import {
  HEALTH_CONCERNS,
  healthPreferencesSchema,
  type HealthConcern,
} from '../../domain/healthProfile';
import { getThresholds } from '../../domain/healthRisk';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../theme/ThemeContext';
import { AgeGroupChips } from './AgeGroupChips';
import { CONCERN_ICONS } from './icons';
import { useHealthFormatter } from './useHealthFormatter';

export const HealthProfileScreen = observer(function HealthProfileScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { health } = useStores();
  const { formatValue } = useHealthFormatter();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(healthPreferencesSchema),
    defaultValues: health.preferences,
    mode: 'onChange',
  });
  const ageGroup = useController({ control, name: 'ageGroup' }).field;
  const concerns = useController({ control, name: 'concerns' }).field;

  const saveProfile = handleSubmit(async (preferences) => {
    if (await health.saveProfile(preferences)) {
      setExitAction(StackActions.pop());
    }
  });

  function setConcern(concern: HealthConcern, isOn: boolean): void {
    concerns.onChange(
      HEALTH_CONCERNS.filter((other) =>
        other === concern ? isOn : concerns.value.includes(other),
      ),
    );
  }

  return (
    <Screen
      title={t('health.profile.title')}
      subtitle={t('health.profile.subtitle')}
      footer={
        <>
          {formState.errors.concerns && (
            <AppText
              variant="detail"
              role="alert"
              align="center"
              color={colors.tones.high.text}
            >
              {t('health.profile.noConcern')}
            </AppText>
          )}
          <Button
            label={t('common.save')}
            isBusy={formState.isSubmitting}
            onPress={saveProfile}
          />
        </>
      }
    >
      <Card title={t('health.profile.ageGroup')}>
        <AgeGroupChips value={ageGroup.value} onChange={ageGroup.onChange} />
        <AppText variant="detail" isMuted>
          {t(`health.profile.ageNotes.${ageGroup.value}`)}
        </AppText>
      </Card>
      <Card title={t('health.profile.concerns')}>
        {HEALTH_CONCERNS.map((concern, index) => (
          <Fragment key={concern}>
            {index > 0 && <Divider />}
            <ToggleRow
              icon={CONCERN_ICONS[concern]}
              title={t(`health.concerns.${concern}`)}
              subtitle={t(`health.profile.thresholds.${concern}`, {
                value: formatValue(
                  concern,
                  getThresholds(concern, ageGroup.value).high,
                ),
              })}
              isOn={concerns.value.includes(concern)}
              onChange={(isOn) => setConcern(concern, isOn)}
            />
          </Fragment>
        ))}
      </Card>
      <UnsavedChangesGuard
        hasChanges={formState.isDirty}
        exitAction={exitAction}
      />
    </Screen>
  );
});
