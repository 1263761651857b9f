import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';

const MIN_TEXT_WIDTH = 90;

interface SummaryRowProps {
  title: string;
  subtitle: string;
  isHeading?: boolean;
  children?: ReactNode;
}

/** Two lines of text, with `children` beside them, or below when the text is large. */
export function SummaryRow({
  title,
  subtitle,
  isHeading = false,
  children,
}: SummaryRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useTheme().textScale;
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis }]}>
        <AppText variant="strong" role={isHeading ? 'heading' : undefined}>
          {title}
        </AppText>
        <AppText variant="caption" isMuted>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
