import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/metrics';
import { AppText } from './AppText';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

const TITLE_HEIGHT = 40;

interface TitledScreenProps extends Pick<
  ScreenFrameProps,
  'actions' | 'footer'
> {
  title: string;
  subtitle?: string;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<void>;
}

function useTitledScroll({
  title,
  actions,
  footer,
  onRefresh,
}: TitledScreenProps): {
  frameProps: Omit<ScreenFrameProps, 'children'>;
  scrollProps: ScrollViewProps;
} {
  const insets = useSafeAreaInsets();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  return {
    frameProps: {
      barTitle: isTitleHidden ? title : undefined,
      actions,
      footer,
    },
    scrollProps: {
      onScroll: (event) =>
        setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_HEIGHT),
      scrollEventThrottle: 32,
      keyboardShouldPersistTaps: 'handled',
      refreshControl: useRefreshControl(onRefresh),
      contentContainerStyle: [
        styles.content,
        { paddingBottom: SPACE.lg + (footer ? 0 : insets.bottom) },
      ],
    },
  };
}

function ScreenTitle({ title, subtitle }: TitledScreenProps): ReactElement {
  return (
    <View style={styles.title}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="detail" isMuted>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

/** The layout of a screen: a large title above scrolling, evenly spaced children. */
export function Screen({
  children,
  scrollRef,
  ...props
}: TitledScreenProps & {
  children: ReactNode;
  scrollRef?: Ref<ScrollView>;
}): ReactElement {
  const { frameProps, scrollProps } = useTitledScroll(props);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView ref={scrollRef} {...scrollProps}>
        <ScreenTitle {...props} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends TitledScreenProps {
  /** Between the title and the first item. */
  header?: ReactNode;
  list: Omit<FlatListProps<Item>, 'ListHeaderComponent'>;
}

/** `Screen` for a virtualized list, which mounts little beyond what is visible. */
export function ListScreen<Item>({
  header,
  list,
  ...props
}: ListScreenProps<Item>): ReactElement {
  const { frameProps, scrollProps } = useTitledScroll(props);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        initialNumToRender={5}
        windowSize={2}
        {...scrollProps}
        {...list}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle {...props} />
            {header}
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  header: { gap: SPACE.md },
  title: { gap: 2, paddingHorizontal: SPACE.xs },
});
