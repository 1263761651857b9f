import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** Muted text opposite the title. */
  detail?: string;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  detail,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, boxShadow: cardShadow },
    style,
  ];
  const content = (
    <>
      {title !== undefined && (
        <View style={styles.header}>
          <AppText variant="cardTitle" role="heading" style={styles.headerText}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" isMuted style={styles.headerText}>
              {detail}
            </AppText>
          )}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={cardStyle}
    >
      {content}
    </SpringPressable>
  ) : (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {content}
    </View>
  );
}

export function Divider(): ReactElement {
  return (
    <View
      style={[styles.divider, { backgroundColor: useTheme().colors.divider }]}
    />
  );
}

/** A heading between cards. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="cardTitle" role="heading" style={styles.sectionTitle}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  headerText: { flexShrink: 1 },
  divider: { height: 1 },
  sectionTitle: { marginTop: SPACE.sm, marginHorizontal: SPACE.xs },
});
