import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/Dialog';
import type { Spot } from '../../domain/spot';
import { useStores } from '../../hooks/useStores';

interface DeleteSpotDialogProps {
  spot: Spot;
  isVisible: boolean;
  onDismiss: () => void;
  onDeleted?: () => void;
}

export function DeleteSpotDialog({
  spot,
  isVisible,
  onDismiss,
  onDeleted,
}: DeleteSpotDialogProps): ReactElement {
  const { t } = useTranslation();
  const { spots, toasts } = useStores();

  async function deleteSpot(): Promise<void> {
    onDismiss();
    if (await spots.deleteSpot(spot.id)) {
      toasts.showInfo(t('fisheries.delete.done'));
      onDeleted?.();
    }
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('fisheries.delete.title', { name: spot.name })}
      message={t('fisheries.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteSpot}
      onDismiss={onDismiss}
    />
  );
}
