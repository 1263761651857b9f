import {
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../hooks/useStores';
import type { ServiceName } from '../theme/colors';
import { SPACE } from '../theme/metrics';
import { BASE_THEME, ServiceTheme, ThemeContext } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { VerticalGradient } from './VerticalGradient';

// SVG symbols are drawn a few frames after their views mount.
const DRAW_DELAY_MS = 150;

interface ShareCardProps {
  service: ServiceName;
  title: string;
  subtitle?: string;
  /** The data's time and source. */
  footnote: string;
  /** The text that goes with the image. */
  message: string;
  width?: number;
  /** The sheet closed or sharing failed; unmount the card. */
  onFinish: () => void;
  children: ReactNode;
}

/** Mount it to share: it draws off screen, captures itself and opens the system sheet. */
export function ShareCard({
  service,
  title,
  subtitle,
  footnote,
  message,
  width = 390,
  onFinish,
  children,
}: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { services, toasts } = useStores();
  const cardRef = useRef<View>(null);

  const shareImage = useEffectEvent(async () => {
    try {
      const imageUri = await services.share.captureImage(cardRef);
      await services.share.openSheet({ title, message, imageUri });
    } catch {
      toasts.showError(t('common.shareFailed'));
    }
    onFinish();
  });
  useEffect(() => {
    const timer = setTimeout(() => shareImage(), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const hue = BASE_THEME.colors.services[service];
  return (
    <ThemeContext value={BASE_THEME}>
      <ServiceTheme service={service}>
        <View aria-hidden style={styles.offScreen}>
          <View
            ref={cardRef}
            testID="share-card"
            collapsable={false}
            style={[styles.card, { width }]}
          >
            <VerticalGradient
              stops={[
                { offset: 0, color: hue, opacity: 0.26 },
                { offset: 1, color: hue, opacity: 0 },
              ]}
              style={styles.wash}
            />
            <View>
              <AppText variant="title">{title}</AppText>
              {subtitle ? <AppText isMuted>{subtitle}</AppText> : null}
            </View>
            {children}
            <View style={styles.footer}>
              <Illustration size={36} />
              <View style={styles.footerTexts}>
                <AppText variant="cardTitle">{t('common.appName')}</AppText>
                <AppText variant="caption" isMuted>
                  {footnote}
                </AppText>
              </View>
            </View>
          </View>
        </View>
      </ServiceTheme>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10_000 },
  card: {
    gap: SPACE.lg,
    padding: SPACE.xl,
    backgroundColor: BASE_THEME.colors.background,
  },
  wash: { bottom: 'auto', height: 220 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  footerTexts: { flex: 1 },
});
