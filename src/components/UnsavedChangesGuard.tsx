import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './Dialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it after saving or deleting. It is dispatched without the question. */
  exitAction?: NavigationAction | null;
}

/** While `hasChanges`, asks before the back button, the back swipe or Android's back leaves the screen. */
export function UnsavedChangesGuard({
  hasChanges,
  exitAction = null,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges && !exitAction, ({ data }) =>
    setBlockedAction(data.action),
  );

  // An effect, because the action must wait for a render in which the guard is off.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
