import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { SPACE } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge, type IconName } from './Icon';

interface TileProps {
  icon: IconName;
  title: string;
  text: string;
  maxLineCount?: number;
  onPress?: () => void;
}

/** A half-width card: an icon and a title above a line or two. */
export function Tile({
  icon,
  title,
  text,
  maxLineCount,
  onPress,
}: TileProps): ReactElement {
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${title}, ${text}`}
      style={styles.tile}
    >
      <View style={styles.header}>
        <IconBadge name={icon} size={34} />
        <AppText variant="cardTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" isMuted numberOfLines={maxLineCount}>
        {text}
      </AppText>
    </Card>
  );
}

/** Two equal columns, or one when the text is large. Children need `flexGrow: 1` to match heights. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const cellStyle = useIsCompact() ? styles.fullCell : styles.halfCell;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  halfCell: { flexBasis: '40%', flexGrow: 1 },
  fullCell: { flexBasis: '100%' },
});
