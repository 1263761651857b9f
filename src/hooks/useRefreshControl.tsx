import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { usePendingAction } from './usePendingAction';

export function useRefreshControl(
  onRefresh: (() => Promise<void>) | undefined,
  props?: Partial<RefreshControlProps>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refresh, isRefreshing] = usePendingAction(onRefresh);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
