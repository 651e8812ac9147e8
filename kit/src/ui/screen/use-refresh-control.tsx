import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../theme';

export type RefreshHandler = () => Promise<unknown>;

/** The indicator follows the user's pull only, never a background refetch. The web has no pull gesture. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.muted}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
