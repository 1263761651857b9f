import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../hooks/useIsCompact';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, IconBadge, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  icon,
  trailing,
}: RowContentProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <>
      {icon && !isCompact && <IconBadge name={icon} />}
      <View style={styles.texts}>
        <AppText variant={subtitle ? 'strong' : 'body'}>{title}</AppText>
        {subtitle ? (
          <AppText variant="detail" isMuted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

/** With `onPress` the row is one button, and `trailing` defaults to a chevron. */
export function ListRow({
  onPress,
  trailing,
  ...content
}: RowContentProps & { onPress?: () => void }): ReactElement {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} trailing={trailing} />
      </View>
    );
  }
  const chevron = <Icon name="chevron-right" color={colors.secondaryText} />;
  return (
    <SpringPressable
      aria-label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent
        {...content}
        trailing={trailing === undefined ? chevron : trailing}
      />
    </SpringPressable>
  );
}

interface ToggleRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the track alone. */
export function ToggleRow({
  isOn,
  onChange,
  ...content
}: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const trackColors = {
    backgroundColor: isOn ? colors.accent : colors.inset,
    borderColor: isOn ? colors.accent : colors.secondaryText,
  };
  const track = (
    <View style={[styles.track, trackColors, isOn && styles.trackOn]}>
      <View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          { backgroundColor: isOn ? colors.onAccent : colors.secondaryText },
        ]}
      />
    </View>
  );
  return (
    <SpringPressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} trailing={track} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1 },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
  thumbOn: { width: 23, height: 23, marginHorizontal: 2 },
});
