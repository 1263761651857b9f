import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import type { Coordinates } from '../../domain/coordinates';
import type { School } from '../../domain/school';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme/metrics';
import { SchoolRow } from './SchoolRow';

interface SchoolListProps {
  title: string;
  /** An `IconButton` opposite the title. */
  action?: ReactNode;
  schools: readonly School[];
  userPosition: Coordinates | null;
  emptyState?: ReactElement;
  footnote?: string;
}

export function SchoolList({
  title,
  action,
  schools,
  userPosition,
  emptyState,
  footnote,
}: SchoolListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {schools.length > 0 && (
        <View style={styles.header}>
          <AppText
            variant="cardTitle"
            role="heading"
            aria-live="polite"
            style={styles.title}
          >
            {title}
          </AppText>
          {action}
        </View>
      )}
      <FlatList
        // A new best match scrolls the list back to its top.
        key={schools[0]?.id}
        data={schools}
        keyExtractor={(school) => school.id}
        renderItem={({ item }) => (
          <SchoolRow school={item} userPosition={userPosition} />
        )}
        initialNumToRender={8}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <AppText
            variant="caption"
            isMuted
            align="center"
            style={styles.footer}
          >
            {footnote && `${footnote}\n`}
            {t('campus.search.credit')}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACE.sm,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.md,
  },
  title: { flex: 1 },
  list: { paddingHorizontal: SPACE.lg + SPACE.xs },
  footer: { paddingVertical: SPACE.md },
});
