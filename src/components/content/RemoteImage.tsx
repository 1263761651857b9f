import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStores } from '../../hooks/useStores';
import { addOpacity } from '../../theme/colors';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

/** The server's covers and station pictures are 1200 × 750. */
export const PICTURE_ASPECT_RATIO = 1.6;

interface RemoteImageProps {
  url: string | null;
  /** Shown when there is no `url` or it cannot load. */
  fallbackIcon: IconName;
  /** Omit it for a thumbnail, whose row has a label of its own. */
  description?: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

export function RemoteImage({
  url,
  fallbackIcon,
  description,
  style,
}: RemoteImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { device } = useStores().services;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  useEffect(() => device.onReconnect(() => setFailedUrl(null)), [device]);

  const isDescribed = description !== undefined;
  return (
    <View
      accessible={isDescribed}
      role="img"
      aria-label={description}
      aria-hidden={!isDescribed}
      style={[
        styles.frame,
        { backgroundColor: addOpacity(colors.accent, 0.14) },
        style,
      ]}
    >
      {url !== null && url !== failedUrl ? (
        <Image
          testID="remote-image"
          source={{ uri: url }}
          resizeMethod="resize"
          // A share card is captured before Android's fade would end.
          fadeDuration={0}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon
            name={fallbackIcon}
            size={isDescribed ? 44 : 30}
            color={colors.accent}
          />
          {isDescribed && (
            <AppText
              variant="caption"
              isMuted
              align="center"
              style={styles.caption}
            >
              {t('science.content.imageUnavailable')}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    overflow: 'hidden',
  },
  caption: { paddingHorizontal: SPACE.lg },
});
