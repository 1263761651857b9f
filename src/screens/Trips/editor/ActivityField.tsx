import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/TextField';
import { ACTIVITIES, type Activity } from '../../../domain/trip';
import { ACTIVITY_ICONS } from '../activityIcons';

export function ActivityField({
  value,
  onChange,
}: {
  value: Activity;
  onChange: (activity: Activity) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField label={t('trips.editor.activity')}>
      <ChipGroup>
        {ACTIVITIES.map((activity) => (
          <Chip
            key={activity}
            icon={ACTIVITY_ICONS[activity]}
            label={t(`trips.activities.${activity}`)}
            isSelected={activity === value}
            onPress={() => onChange(activity)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
