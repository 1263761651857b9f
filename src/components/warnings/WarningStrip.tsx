import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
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
  /** Omit it for the colours of a card. */
  tone?: Tone;
  onPress: () => void;
}

/** The pressable row that every banner and warning list is made of. */
export function WarningStrip({
  icon,
  title,
  accessibleTitle = title,
  details = [],
  tone,
  onPress,
}: WarningStripProps): ReactElement {
  const { colors, cardShadow } = useTheme();
  const { text, background } = tone
    ? colors.tones[tone]
    : { text: colors.secondaryText, background: colors.card };
  const lines = details.filter((line) => typeof line === 'string');
  const hasDetails = lines.length > 0;
  return (
    <SpringPressable
      aria-label={[accessibleTitle, ...lines].join(', ')}
      onPress={onPress}
      style={[
        styles.strip,
        { backgroundColor: background, boxShadow: cardShadow },
      ]}
    >
      <Icon name={icon} size={hasDetails ? 26 : 20} color={text} />
      <View style={styles.texts}>
        <AppText variant={hasDetails ? 'strong' : 'detail'} color={text}>
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} variant="detail" color={text}>
            {line}
          </AppText>
        ))}
      </View>
      <Icon name="chevron-right" color={text} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
