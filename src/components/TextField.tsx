import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText, useTextStyle } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';

const MAX_QUERY_LENGTH = 60;

function ThemedInput({ style, ...props }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  // A line height would misalign single-line text on iOS.
  const { fontSize } = useTextStyle('body');
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondaryText}
      {...props}
      style={[styles.input, { fontSize, color: colors.text }, style]}
    />
  );
}

interface FormFieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its error below. */
export function FormField({
  label,
  error,
  children,
}: FormFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <AppText variant="label" isMuted>
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText
          variant="detail"
          role="alert"
          aria-live="polite"
          color={colors.tones.high.text}
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

export function TextField({
  label,
  error,
  onBlur,
  ...inputProps
}: Omit<FormFieldProps, 'children'> & TextInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.divider;
  const boxColors = {
    backgroundColor: colors.inset,
    borderColor: error ? colors.tones.high.text : validBorderColor,
  };
  return (
    <FormField label={label} error={error}>
      <ThemedInput
        aria-label={label}
        returnKeyType="done"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.box, boxColors]}
      />
    </FormField>
  );
}

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus'
> {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Replaces the magnifier, such as with a back button. */
  leading?: ReactNode;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  leading,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, cardShadow } = useTheme();
  return (
    <View
      style={[
        styles.search,
        { backgroundColor: colors.card, boxShadow: cardShadow },
      ]}
    >
      <View style={styles.searchLeading}>
        {leading ?? <Icon name="magnify" color={colors.secondaryText} />}
      </View>
      <ThemedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={styles.searchInput}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color={colors.secondaryText}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingVertical: SPACE.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  box: {
    paddingHorizontal: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.inset,
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  searchLeading: { minWidth: 44, alignItems: 'center' },
  searchInput: { flex: 1, minWidth: 0 },
});
