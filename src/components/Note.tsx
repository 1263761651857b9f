import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoteProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
}

/** A tinted, full-width strip with one remark. */
export function Note({
  text,
  icon,
  tone = 'neutral',
  accessibilityLabel,
}: NoteProps): ReactElement {
  const toneColors = useTheme().colors.tones[tone];
  return (
    <View
      accessible
      aria-label={accessibilityLabel ?? text}
      style={[styles.note, { backgroundColor: toneColors.background }]}
    >
      {icon && <Icon name={icon} size={17} color={toneColors.text} />}
      <AppText variant="detail" color={toneColors.text} style={styles.noteText}>
        {text}
      </AppText>
    </View>
  );
}

/** A level or status as one coloured word. */
export function Pill({
  text,
  tone,
}: {
  text: string;
  tone: Tone;
}): ReactElement {
  const toneColors = useTheme().colors.tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: toneColors.background }]}>
      <AppText variant="label" color={toneColors.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.inset,
  },
  noteText: { flex: 1 },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
