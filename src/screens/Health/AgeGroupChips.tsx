import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { AGE_GROUPS, type AgeGroup } from '../../domain/healthProfile';

interface AgeGroupChipsProps {
  value: AgeGroup;
  onChange: (ageGroup: AgeGroup) => void;
}

export function AgeGroupChips({
  value,
  onChange,
}: AgeGroupChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      {AGE_GROUPS.map((ageGroup) => (
        <Chip
          key={ageGroup}
          label={t(`health.ageGroups.${ageGroup}`)}
          isSelected={ageGroup === value}
          onPress={() => onChange(ageGroup)}
        />
      ))}
    </ChipGroup>
  );
}
