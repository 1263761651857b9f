import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type NavigationAction } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useRef, useState, type ReactElement } from 'react';
import {
  FormProvider,
  useController,
  useForm,
  type FieldErrors,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/DeleteControls';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { truncateName } from '../../../domain/nameSchema';
import {
  TRIP_LIMITS,
  tripDraftSchema,
  type TripDraft,
  type TripStop,
} from '../../../domain/trip';
import { createTripDraft } from '../../../domain/tripDraft';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { useStores } from '../../../hooks/useStores';
import type { ScreenProps } from '../../../navigation/routes';
import { ActivityField } from './ActivityField';
import { DateFields } from './DateFields';
import { StopList } from './StopList';
import { useErrorText } from './useErrorText';

// A new stop's card is laid out a few frames after it mounts.
const SCROLL_DELAY_MS = 100;

export function TripEditorScreen({
  route,
}: ScreenProps<'TripEditor'>): ReactElement {
  const { t } = useTranslation();
  const { clock, toasts, trips } = useStores();
  const getErrorText = useErrorText();
  const animated = !useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  // A new trip gets its id here, so that a double tap on Save cannot add it twice.
  const [tripId] = useState(() => route.params.tripId ?? nanoid());
  const [trip] = useState(() => trips.getTrip(tripId));
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const form = useForm<TripDraft>({
    resolver: zodResolver(tripDraftSchema),
    defaultValues: trip ?? createTripDraft(clock.getTime()),
    mode: 'onChange',
  });
  const { control, formState } = form;
  const title = useController({ control, name: 'title' }).field;
  const activity = useController({ control, name: 'activity' }).field;

  async function saveTrip(draft: TripDraft): Promise<void> {
    if (await trips.saveTrip(draft, tripId)) {
      // Returns to the trip's screen, or replaces the editor with it for a new trip.
      setExitAction(StackActions.popTo('TripDetail', { tripId }));
    }
  }

  function showErrors(errors: FieldErrors<TripDraft>): void {
    toasts.showError(t('trips.editor.invalid'));
    if (errors.title || errors.endDate) {
      scrollRef.current?.scrollTo({ y: 0, animated });
    }
  }

  function handleStopAdded({ name }: TripStop): void {
    if (title.value.trim() === '') {
      title.onChange(truncateName(name, TRIP_LIMITS.maxTitleLength));
    }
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
            <DeleteButton
              feature="trips"
              name={trip.title}
              deleteRecord={() => trips.deleteTrip(tripId)}
              onDeleted={() => setExitAction(StackActions.popTo('Trips'))}
            />
          )
        }
        footer={
          <Button
            label={t('trips.editor.save')}
            isBusy={formState.isSubmitting || exitAction !== null}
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
        <StopList onStopAdded={handleStopAdded} />
      </Screen>
      <UnsavedChangesGuard
        hasChanges={formState.isDirty}
        exitAction={exitAction}
      />
    </FormProvider>
  );
}
