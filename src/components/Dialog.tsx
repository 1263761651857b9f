import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

interface DialogProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** The only user of react-native-modal, which needs replacing when React Native drops InteractionManager. */
export function Dialog({
  isVisible,
  title,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={160}
      animationOutTiming={120}
      backdropTransitionOutTiming={1}
      backdropOpacity={isDark ? 0.75 : 0.5}
      statusBarTranslucent
      avoidKeyboard
    >
      <View
        role="dialog"
        aria-label={title}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      <AppText isMuted>{message}</AppText>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant="destructive"
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="plain"
          onPress={dialog.onDismiss}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: 24,
  },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.lg },
  buttons: { gap: SPACE.xs, marginTop: SPACE.sm },
});
