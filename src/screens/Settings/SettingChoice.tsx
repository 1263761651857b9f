import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SpringPressable } from '../../components/SpringPressable';
import { FormField } from '../../components/TextField';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface SettingChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  selected: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A segmented control, whose segments wrap when the text is large. */
export function SettingChoice<Option extends string>({
  label,
  options,
  selected,
  formatOption,
  onSelect,
}: SettingChoiceProps<Option>): ReactElement {
  const { colors } = useTheme();
  return (
    <FormField label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.inset }]}
      >
        {options.map((option) => {
          const isSelected = option === selected;
          return (
            <SpringPressable
              key={option}
              role="radio"
              aria-label={formatOption(option)}
              aria-checked={isSelected}
              onPress={() => onSelect(option)}
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? colors.onAccent : colors.text}
              >
                {formatOption(option)}
              </AppText>
            </SpringPressable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.inset },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    padding: SPACE.sm,
    borderRadius: RADIUS.inset,
  },
});
