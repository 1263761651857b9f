import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'radio' | 'checkbox' | 'tab';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const textColor = isSelected ? colors.onAccent : colors.text;
  const fill = {
    backgroundColor: isSelected ? colors.accent : colors.card,
    borderColor: isSelected ? colors.accent : colors.divider,
  };
  const selection =
    role === 'tab'
      ? { 'aria-selected': isSelected }
      : { 'aria-checked': isSelected };
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      {...selection}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, fill]}>
        {icon && <Icon name={icon} size={18} color={textColor} />}
        <AppText
          variant={isSelected ? 'label' : 'detail'}
          color={textColor}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

/** Chips that wrap onto further lines, for forms. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

/** One scrolling line of chips that runs through the screen's margins, for filters and tabs. */
export function ChipScroller({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    // A pill on one line of any text size, without cutting the corners of two lines.
    borderRadius: 30,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
