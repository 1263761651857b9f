import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SpringPressable } from '../../../components/SpringPressable';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { useTripFormatter } from '../useTripFormatter';

interface DateButtonProps {
  label: string;
  date: string;
  /** Its calendar is open. */
  isExpanded: boolean;
  hasError?: boolean;
  onPress: () => void;
}

export const DateButton = observer(function DateButton({
  label,
  date,
  isExpanded,
  hasError = false,
  onPress,
}: DateButtonProps) {
  const { colors, textScale } = useTheme();
  const text = useTripFormatter().formatShortDate(date);
  const validBorderColor = isExpanded ? colors.accent : colors.divider;
  return (
    <SpringPressable
      aria-label={`${label}, ${text}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[
        styles.button,
        {
          flexBasis: 110 * textScale,
          backgroundColor: colors.inset,
          borderColor: hasError ? colors.tones.high.text : validBorderColor,
        },
      ]}
    >
      <AppText variant="caption" isMuted>
        {label}
      </AppText>
      <AppText variant="strong">{text}</AppText>
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.inset,
  },
});
