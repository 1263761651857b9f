import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

interface InsetPanelProps {
  symbol: ReactNode;
  title: string;
  lines: string[];
}

/** What an activity adds to a stop's card: the night sky or the sea. */
export function InsetPanel({
  symbol,
  title,
  lines,
}: InsetPanelProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.inset }]}>
      {!isCompact && symbol}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {lines.map((line) => (
          <AppText key={line} variant="caption" isMuted>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.inset,
  },
  texts: { flex: 1 },
});
