import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormField } from '../../components/TextField';
import { SPECIES, getSpeciesByIds } from '../../domain/species';
import { MAX_SPECIES_COUNT, type SpotType } from '../../domain/spot';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../hooks/useStores';

const SPECIES_GROUPS = {
  farmed: SPECIES.filter(({ basis }) => basis === 'farming'),
  wild: SPECIES.filter(({ basis }) => basis !== 'farming'),
};

const GROUP_ORDERS: Record<SpotType, (keyof typeof SPECIES_GROUPS)[]> = {
  coastal: ['wild', 'farmed'],
  port: ['wild', 'farmed'],
  sea: ['farmed', 'wild'],
  land: ['farmed', 'wild'],
};

interface SpeciesFieldProps {
  speciesIds: string[];
  spotType: SpotType;
  onChange: (speciesIds: string[]) => void;
}

export function SpeciesField({
  speciesIds,
  spotType,
  onChange,
}: SpeciesFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { toasts } = useStores();
  const selectedIds = getSpeciesByIds(speciesIds).map(({ id }) => id);
  const maxSpeciesCount = MAX_SPECIES_COUNT;

  function toggleSpecies(speciesId: string): void {
    if (selectedIds.includes(speciesId)) {
      onChange(selectedIds.filter((id) => id !== speciesId));
    } else if (selectedIds.length < MAX_SPECIES_COUNT) {
      onChange([...selectedIds, speciesId]);
    } else {
      toasts.showError(
        t('fisheries.editor.errors.tooManySpecies', { maxSpeciesCount }),
      );
    }
  }

  return (
    <Card
      title={t('fisheries.editor.species')}
      detail={t('fisheries.editor.speciesCount', {
        selectedCount: selectedIds.length,
        maxSpeciesCount,
      })}
    >
      <AppText variant="detail" isMuted>
        {t('fisheries.editor.speciesHint')}
      </AppText>
      {GROUP_ORDERS[spotType].map((group) => (
        <FormField
          key={group}
          label={t(`fisheries.editor.speciesGroups.${group}`)}
        >
          <ChipGroup>
            {SPECIES_GROUPS[group].map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name[language]}
                isSelected={selectedIds.includes(id)}
                onPress={() => toggleSpecies(id)}
              />
            ))}
          </ChipGroup>
        </FormField>
      ))}
    </Card>
  );
}
