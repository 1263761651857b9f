import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/metrics';
import { AppText } from './AppText';
import { Illustration } from './Illustration';

interface EmptyStateProps extends ComponentProps<typeof Illustration> {
  title: string;
  message: string;
  /** A button, when the screen's footer has none. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  children,
  ...illustration
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...illustration} />
      <View style={styles.texts}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText isMuted align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  texts: { gap: SPACE.sm, alignSelf: 'stretch' },
});
