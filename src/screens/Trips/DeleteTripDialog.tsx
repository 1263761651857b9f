import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/Dialog';
import type { Trip } from '../../domain/trip';
import { useStores } from '../../hooks/useStores';

interface DeleteTripDialogProps {
  trip: Trip;
  isVisible: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteTripDialog({
  trip,
  isVisible,
  onClose,
  onDeleted,
}: DeleteTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const { toasts, trips } = useStores();

  async function deleteTrip(): Promise<void> {
    onClose();
    if (await trips.deleteTrip(trip.id)) {
      toasts.showInfo(t('trips.delete.done'));
      onDeleted?.();
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('trips.delete.title', { title: trip.title })}
      message={t('trips.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteTrip}
      onDismiss={onClose}
    />
  );
}
