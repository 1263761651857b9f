import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { addOpacity, type Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { SpringPressable } from '../SpringPressable';

interface WarningStripProps {
  icon: IconName;
  title: string;
  /** Replaces `title` for screen readers. */
  accessibleTitle?: string;
  details?: (string | false | null)[];
  /** Shown in a pill beside the chevron. */
  count?: { text: string; accessibleText: string };
  tone?: Tone;
  /** Colours only the icon with `tone`, and leaves the strip a plain card. */
  isSubdued?: boolean;
  onPress: () => void;
}

/** The pressable row that every banner and warning list is made of. */
export function WarningStrip({
  icon,
  title,
  accessibleTitle = title,
  details = [],
  count,
  tone = 'neutral',
  isSubdued = false,
  onPress,
}: WarningStripProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const isCompact = useIsCompact();
  const toneColors = colors.tones[tone];
  const backgroundColor = isSubdued ? colors.card : toneColors.background;
  const titleColor = isSubdued ? colors.text : toneColors.text;
  const detailColor = isSubdued ? colors.secondaryText : toneColors.text;
  const lines = details.filter((line) => typeof line === 'string');
  const label = [accessibleTitle, ...lines, count?.accessibleText];

  const texts = (
    <View style={!isCompact && styles.fill}>
      <AppText
        variant={lines.length > 0 ? 'strong' : 'detail'}
        color={titleColor}
      >
        {title}
      </AppText>
      {lines.map((line) => (
        <AppText key={line} variant="detail" color={detailColor}>
          {line}
        </AppText>
      ))}
    </View>
  );
  return (
    <SpringPressable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.strip, { backgroundColor, boxShadow: cardShadow }]}
    >
      <View style={styles.row}>
        <View style={[styles.icon, { backgroundColor: toneColors.background }]}>
          <Icon name={icon} size={24} color={toneColors.text} />
        </View>
        {isCompact ? <View style={styles.fill} /> : texts}
        {count && (
          <View
            style={[
              styles.count,
              { borderColor: addOpacity(detailColor, 0.5) },
            ]}
          >
            <AppText variant="label" color={detailColor}>
              {count.text}
            </AppText>
          </View>
        )}
        <Icon name="chevron-right" color={detailColor} />
      </View>
      {isCompact && texts}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: SPACE.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  icon: { padding: 6, borderRadius: RADIUS.inset },
  count: {
    marginRight: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
