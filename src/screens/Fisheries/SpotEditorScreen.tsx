import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { FormField, TextField } from '../../components/TextField';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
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
import { DeleteSpotDialog } from './DeleteSpotDialog';
import { PositionField } from './PositionField';
import { SpeciesField } from './SpeciesField';
import { SPOT_TYPE_ICONS } from './spotTypeIcons';

const NEW_SPOT: Partial<SpotDraft> = {
  name: '',
  type: 'coastal',
  speciesIds: [],
};

export function SpotEditorScreen({
  navigation,
  route,
}: ScreenProps<'SpotEditor'>): ReactElement {
  const { t } = useTranslation();
  const { spots } = useStores();
  const { spotId } = route.params;
  const [spot] = useState(() => (spotId ? spots.getSpot(spotId) : null));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const suggestedNameRef = useRef('');
  const { control, formState, handleSubmit } = useForm<SpotDraft>({
    resolver: zodResolver(spotDraftSchema),
    defaultValues: spot ?? NEW_SPOT,
  });
  const name = useController({ control, name: 'name' });
  const position = useController({ control, name: 'position' });
  const type = useController({ control, name: 'type' }).field;
  const speciesIds = useController({ control, name: 'speciesIds' }).field;

  // The action waits for a render in which the guard is off.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  async function saveSpot(draft: SpotDraft): Promise<void> {
    if (spot) {
      if (await spots.updateSpot(spot, draft)) {
        setExitAction(StackActions.pop());
      }
      return;
    }
    const newSpotId = await spots.addSpot(draft);
    if (newSpotId) {
      setExitAction(StackActions.replace('SpotDetail', { spotId: newSpotId }));
    }
  }

  function applyPlace({ lat, lon, townshipCode, ...place }: Place): void {
    position.field.onChange({ lat, lon, townshipCode });
    // A name that the user typed is kept.
    if (['', suggestedNameRef.current].includes(name.field.value.trim())) {
      suggestedNameRef.current = place.name
        .slice(0, MAX_SPOT_NAME_LENGTH)
        .trim();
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
          <IconButton
            icon="trash-can-outline"
            label={t('fisheries.delete.action')}
            onPress={() => setIsConfirmingDeletion(true)}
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
          position={position.field.value}
          icon={SPOT_TYPE_ICONS[type.value]}
          error={formatError(position.fieldState.error)}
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
      <UnsavedChangesGuard hasChanges={formState.isDirty && !exitAction} />
      {spot && (
        <DeleteSpotDialog
          spot={spot}
          isVisible={isConfirmingDeletion}
          onDismiss={() => setIsConfirmingDeletion(false)}
          onDeleted={() => setExitAction(StackActions.popTo('Fisheries'))}
        />
      )}
    </Screen>
  );
}
