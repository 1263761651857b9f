import {
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  PanResponder,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { useHasMap } from '../../components/map/BaseMap';
import { PANEL_RADIUS } from '../../components/map/MapLayout';
import { Skeleton } from '../../components/Skeleton';
import type { NearbyMedicalPlace } from '../../domain/medical';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { MedicalPlaceList } from './MedicalPlaceList';

const PREVIEW_ROW_COUNT = 3;
const SHEET_HEIGHT_RATIO = 0.8;
const TAP_TOLERANCE_POINTS = 12;

export function PanelHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="cardTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** Scrolls when large text makes it taller than the panel. */
export function PanelMessage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      style={styles.message}
      contentContainerStyle={styles.messageContent}
    >
      {children}
    </ScrollView>
  );
}

export function PanelSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('common.loading')}
      style={styles.messageContent}
    >
      <Skeleton width="45%" height={20} />
      {Array.from({ length: PREVIEW_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={50} />
      ))}
    </View>
  );
}

interface ResultsPanelProps {
  title: string;
  places: readonly NearbyMedicalPlace[];
  onSelect: (place: NearbyMedicalPlace) => void;
}

/**
 * The nearest places, and all of them in a sheet. The sheet is modal, so it
 * opens on request and leaves the map usable until then.
 */
export function ResultsPanel({
  title,
  places,
  onSelect,
}: ResultsPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const animationDuration = useReducedMotion() ? 0 : 220;
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const [dragResponder] = useState(() =>
    PanResponder.create({
      // A tap or an upward drag opens the sheet.
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dy }) => {
        if (dy < TAP_TOLERANCE_POINTS) {
          sheetRef.current?.open();
        }
      },
    }),
  );
  const handleStyle = [styles.handle, { backgroundColor: colors.divider }];

  if (!useHasMap()) {
    return (
      <>
        <View style={styles.headerSpacer} />
        <PanelHeader title={title} />
        <MedicalPlaceList places={places} showsPhone showsSource />
      </>
    );
  }
  return (
    <>
      <View {...dragResponder.panHandlers}>
        <View style={handleStyle} />
        <PanelHeader title={title}>
          <IconButton
            icon="format-list-bulleted"
            label={t('medical.showAll')}
            color={colors.accent}
            onPress={() => sheetRef.current?.open()}
          />
        </PanelHeader>
      </View>
      <MedicalPlaceList
        places={places.slice(0, PREVIEW_ROW_COUNT)}
        onSelect={onSelect}
      />
      <RBSheet
        ref={sheetRef}
        draggable
        closeOnPressBack
        height={height * SHEET_HEIGHT_RATIO}
        openDuration={animationDuration}
        closeDuration={animationDuration}
        customModalProps={{
          statusBarTranslucent: true,
          navigationBarTranslucent: true,
        }}
        customStyles={{
          container: [
            styles.sheet,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
          ],
          draggableIcon: [handleStyle, styles.sheetHandle],
        }}
      >
        <PanelHeader title={title}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => sheetRef.current?.close()}
          />
        </PanelHeader>
        <MedicalPlaceList
          places={places}
          showsSource
          onSelect={(place) => {
            sheetRef.current?.close();
            onSelect(place);
          }}
        />
      </RBSheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.lg,
  },
  headerSpacer: { height: SPACE.sm },
  title: { flex: 1, userSelect: 'none' },
  message: { flexGrow: 0 },
  messageContent: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  sheetHandle: { marginTop: SPACE.md },
  sheet: {
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
  },
});
