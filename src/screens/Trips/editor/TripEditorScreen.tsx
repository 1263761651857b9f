import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  FormProvider,
  useController,
  useForm,
  type FieldErrors,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { tripDraftSchema, type TripDraft } from '../../../domain/trip';
import { createTripDraft } from '../../../domain/tripDraft';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../../navigation/routes';
import { DeleteTripDialog } from '../DeleteTripDialog';
import { ActivityField } from './ActivityField';
import { DateFields } from './DateFields';
import { StopList } from './StopList';
import { useErrorText } from './useErrorText';

// A new stop's card is laid out a few frames after it mounts.
const SCROLL_DELAY_MS = 100;

type Outcome = { kind: 'saved'; tripId: string } | { kind: 'deleted' };

export function TripEditorScreen({
  navigation,
  route,
}: ScreenProps<'TripEditor'>): ReactElement {
  const { t } = useTranslation();
  const { clock, toasts, trips } = useStores();
  const getErrorText = useErrorText();
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [trip] = useState(() =>
    route.params.tripId ? trips.getTrip(route.params.tripId) : null,
  );
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm<TripDraft>({
    resolver: zodResolver(tripDraftSchema),
    defaultValues: trip ?? createTripDraft(clock.getTime()),
    mode: 'onChange',
  });
  const { control, formState } = form;
  const title = useController({ control, name: 'title' }).field;
  const activity = useController({ control, name: 'activity' }).field;

  // Leaving waits for a render in which the guard is off.
  useEffect(() => {
    if (outcome?.kind === 'saved') {
      // Returns to the trip's screen, or replaces the editor with it for a new trip.
      navigation.popTo('TripDetail', { tripId: outcome.tripId });
    } else if (outcome?.kind === 'deleted') {
      navigation.popTo('Trips');
    }
  }, [outcome, navigation]);

  async function saveTrip(draft: TripDraft): Promise<void> {
    const tripId = await trips.saveTrip(draft, trip?.id);
    if (tripId) {
      setOutcome({ kind: 'saved', tripId });
    }
  }

  function showErrors(errors: FieldErrors<TripDraft>): void {
    toasts.showError(t('trips.editor.invalid'));
    if (errors.title || errors.endDate) {
      scrollRef.current?.scrollTo({ y: 0, animated });
    }
  }

  function scrollToLastStop(): void {
    setTimeout(
      () => scrollRef.current?.scrollToEnd({ animated }),
      SCROLL_DELAY_MS,
    );
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t(trip ? 'trips.editor.editTitle' : 'trips.editor.newTitle')}
        scrollRef={scrollRef}
        actions={
          trip && (
            <IconButton
              icon="trash-can-outline"
              label={t('trips.delete.action')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )
        }
        footer={
          <Button
            label={t('trips.editor.save')}
            isBusy={formState.isSubmitting || outcome !== null}
            onPress={() => form.handleSubmit(saveTrip, showErrors)()}
          />
        }
      >
        <Card>
          <TextField
            label={t('trips.editor.name')}
            placeholder={t('trips.editor.namePlaceholder')}
            value={title.value}
            error={getErrorText(formState.errors.title)}
            onChangeText={title.onChange}
          />
          <DateFields />
        </Card>
        <Card>
          <ActivityField value={activity.value} onChange={activity.onChange} />
        </Card>
        <StopList onStopAdded={scrollToLastStop} />
      </Screen>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !outcome} />
      {trip && (
        <DeleteTripDialog
          trip={trip}
          isVisible={isConfirmingDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={() => setOutcome({ kind: 'deleted' })}
        />
      )}
    </FormProvider>
  );
}
