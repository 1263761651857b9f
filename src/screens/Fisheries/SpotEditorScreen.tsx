import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useRef, useState, type ReactElement } from 'react';
import {
  useController,
  useForm,
  useWatch,
  type FieldError,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { DeleteButton } from '../../components/DeleteControls';
import { Screen } from '../../components/Screen';
import { FormField, TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { truncateName } from '../../domain/nameSchema';
import type { Place } from '../../domain/placeIndex';
import {
  MAX_SPOT_NAME_LENGTH,
  SPOT_TYPES,
  spotDraftSchema,
  type SpotDraft,
  type SpotErrorCode,
} from '../../domain/spot';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { PositionField } from './PositionField';
import { SpeciesField } from './SpeciesField';
import { SPOT_TYPE_ICONS } from './spotTypeIcons';

const POSITION_FIELDS = ['lat', 'lon', 'townshipCode'] as const;

const NEW_SPOT: Partial<SpotDraft> = {
  name: '',
  type: 'coastal',
  speciesIds: [],
};

export function SpotEditorScreen({
  route,
}: ScreenProps<'SpotEditor'>): ReactElement {
  const { t } = useTranslation();
  const { spots } = useStores();
  // A new spot gets its id here, so that a double tap on Save cannot add it twice.
  const [spotId] = useState(() => route.params.spotId ?? nanoid());
  const [spot] = useState(() => spots.getSpot(spotId));
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const suggestedNameRef = useRef('');
  const { control, formState, handleSubmit, setValue } = useForm<SpotDraft>({
    resolver: zodResolver(spotDraftSchema),
    defaultValues: spot ?? NEW_SPOT,
  });
  const name = useController({ control, name: 'name' });
  const type = useController({ control, name: 'type' }).field;
  const speciesIds = useController({ control, name: 'speciesIds' }).field;
  const [lat, lon, townshipCode] = useWatch({ control, name: POSITION_FIELDS });

  async function saveSpot(draft: SpotDraft): Promise<void> {
    if (await spots.saveSpot(draft, spotId)) {
      // Returns to the spot's screen, or replaces the editor with it for a new spot.
      setExitAction(StackActions.popTo('SpotDetail', { spotId }));
    }
  }

  function applyPlace(place: Place): void {
    for (const field of POSITION_FIELDS) {
      setValue(field, place[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    // A name that the user typed is kept.
    if (['', suggestedNameRef.current].includes(name.field.value.trim())) {
      suggestedNameRef.current = truncateName(place.name, MAX_SPOT_NAME_LENGTH);
      name.field.onChange(suggestedNameRef.current);
    }
  }

  function formatError(error: FieldError | undefined): string | undefined {
    return (
      error &&
      t(`fisheries.editor.errors.${error.message as SpotErrorCode}`, {
        maxNameLength: MAX_SPOT_NAME_LENGTH,
      })
    );
  }

  return (
    <Screen
      title={t(
        spot ? 'fisheries.editor.editTitle' : 'fisheries.editor.newTitle',
      )}
      scrollRef={scrollRef}
      actions={
        spot && (
          <DeleteButton
            feature="fisheries"
            name={spot.name}
            deleteRecord={() => spots.deleteSpot(spotId)}
            onDeleted={() => setExitAction(StackActions.popTo('Fisheries'))}
          />
        )
      }
      footer={
        <Button
          label={t('fisheries.editor.save')}
          isBusy={formState.isSubmitting || exitAction !== null}
          onPress={handleSubmit(saveSpot, () =>
            scrollRef.current?.scrollTo({ y: 0 }),
          )}
        />
      }
    >
      <Card>
        <PositionField
          position={townshipCode ? { lat, lon, townshipCode } : undefined}
          icon={SPOT_TYPE_ICONS[type.value]}
          error={formatError(formState.errors.townshipCode)}
          onPick={applyPlace}
        />
        <TextField
          label={t('fisheries.editor.name')}
          placeholder={t('fisheries.editor.namePlaceholder')}
          value={name.field.value}
          error={formatError(name.fieldState.error)}
          onChangeText={name.field.onChange}
          onBlur={name.field.onBlur}
        />
        <FormField label={t('fisheries.editor.type')}>
          <ChipGroup>
            {SPOT_TYPES.map((spotType) => (
              <Chip
                key={spotType}
                icon={SPOT_TYPE_ICONS[spotType]}
                label={t(`fisheries.types.${spotType}`)}
                isSelected={spotType === type.value}
                onPress={() => type.onChange(spotType)}
              />
            ))}
          </ChipGroup>
        </FormField>
      </Card>
      <SpeciesField
        speciesIds={speciesIds.value}
        spotType={type.value}
        onChange={speciesIds.onChange}
      />
      <UnsavedChangesGuard
        hasChanges={formState.isDirty}
        exitAction={exitAction}
      />
    </Screen>
  );
}
