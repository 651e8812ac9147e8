import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack, useIsDesktop } from '../ui';
import { TabBar, type TabDefinition } from './tab-bar';

function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  // On the web an unselected tab stays in the document, where the Tab key would reach its controls.
  const isHidden = Platform.OS === 'web' && !isSelected;
  return (
    <SafeAreaInsetsContext value={isDesktop ? { ...insets, left: 0 } : { ...insets, bottom: 0 }}>
      <Stack grow style={isHidden && { display: 'none' }}>
        {children}
      </Stack>
    </SafeAreaInsetsContext>
  );
}

/** A route that is missing from `tabs` has no button, but its address still opens. */
export function TabLayout({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const isDesktop = useIsDesktop();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? 'left' : 'bottom' }}
      screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    />
  );
}
