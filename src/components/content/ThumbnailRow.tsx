import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { RemoteImage } from './RemoteImage';

interface ThumbnailRowProps {
  title: string;
  subtitle: string;
  imageUrl: string | null;
  fallbackIcon: IconName;
}

/** The content of an article's or station's row. Large text takes the thumbnail's width. */
export function ThumbnailRow({
  title,
  subtitle,
  imageUrl,
  fallbackIcon,
}: ThumbnailRowProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {!isCompact && (
        <RemoteImage
          url={imageUrl}
          fallbackIcon={fallbackIcon}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" isMuted>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  thumbnail: { width: 84, height: 68, borderRadius: RADIUS.inset },
  texts: { flex: 1, gap: 2 },
});
