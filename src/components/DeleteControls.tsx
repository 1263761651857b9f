import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStores } from '../hooks/useStores';
import { IconButton } from './Button';
import { ConfirmDialog } from './Dialog';
import { SwipeToRemove, type SwipeToRemoveProps } from './SwipeToRemove';

interface Deletion {
  /** Selects the texts. */
  feature: 'trips' | 'fisheries';
  name: string;
  /** Resolves to false when the record is still there. */
  deleteRecord: () => Promise<boolean>;
  onDeleted?: () => void;
}

function useDeleteDialog({
  feature,
  name,
  deleteRecord,
  onDeleted,
}: Deletion): {
  dialog: ReactElement;
  openDialog: () => void;
} {
  const { t } = useTranslation();
  const { toasts } = useStores();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsOpen(false);
    if (await deleteRecord()) {
      toasts.showInfo(t(`${feature}.delete.done`));
      onDeleted?.();
    }
  }

  return {
    openDialog: () => setIsOpen(true),
    dialog: (
      <ConfirmDialog
        isVisible={isOpen}
        title={t(`${feature}.delete.title`, { name })}
        message={t(`${feature}.delete.message`)}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onDismiss={() => setIsOpen(false)}
      />
    ),
  };
}

/** For an editor's top bar. It asks before deleting. */
export function DeleteButton(deletion: Deletion): ReactElement {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDeleteDialog(deletion);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t(`${deletion.feature}.delete.action`)}
        onPress={openDialog}
      />
      {dialog}
    </>
  );
}

/** A `SwipeToRemove` that asks before deleting. */
export function SwipeToDelete({
  onPress,
  children,
  ...deletion
}: Deletion & Pick<SwipeToRemoveProps, 'onPress' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDeleteDialog(deletion);
  const { feature, name } = deletion;
  return (
    <View>
      <SwipeToRemove
        label={t(`${feature}.delete.actionNamed`, { name })}
        buttonText={t('common.delete')}
        onRemove={openDialog}
        onPress={onPress}
      >
        {children}
      </SwipeToRemove>
      {dialog}
    </View>
  );
}
