import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addOpacity } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
    />
  );
}

/** An icon on a tinted square, in the accent colour by default. */
export function IconBadge({ name, size = 36, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const hue = color ?? colors.accent;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: addOpacity(hue, 0.14) },
      ]}
    >
      <Icon name={name} size={size * 0.58} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.inset,
  },
});
