import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  formatTownshipName,
  searchTownships,
  type Township,
} from '../domain/townships';
import { useLanguage } from '../hooks/useLanguage';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Divider } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './TextField';

interface TownshipPickerProps {
  onSelect: (township: Township) => void;
  selectedCode?: string;
  /** Above the list while nothing is typed. */
  header?: ReactNode;
}

/** A search field over all townships. It fills its parent, such as a `ScreenFrame`. */
export function TownshipPicker({
  onSelect,
  selectedCode,
  header,
}: TownshipPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const townships = useMemo(() => searchTownships(query), [query]);
  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField
          label={t('common.place.search')}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <FlatList
        data={townships}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: insets.bottom + SPACE.lg },
        ]}
        ListHeaderComponent={
          header && query === '' ? (
            <View style={styles.header}>{header}</View>
          ) : null
        }
        ListEmptyComponent={
          <AppText isMuted align="center" style={styles.empty}>
            {t('common.place.noMatch', { query })}
          </AppText>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              title={formatTownshipName(item, language)}
              subtitle={item.county[language]}
              trailing={
                item.code === selectedCode ? (
                  <Icon name="check-circle" color={colors.accent} />
                ) : null
              }
              onPress={() => onSelect(item)}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
  },
  search: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  list: { paddingHorizontal: SPACE.lg },
  header: { gap: SPACE.md, paddingVertical: SPACE.sm },
  row: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs },
  empty: { padding: SPACE.xl },
});
