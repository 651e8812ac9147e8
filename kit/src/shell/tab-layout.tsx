import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsLaidOutContext, TabPanel, useIsDesktop } from '../ui';
import { TabBar, type TabDefinition } from './tab-bar';

function TabScene({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  const sceneInsets = useMemo(
    () => (isDesktop ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isDesktop],
  );
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <TabPanel grow isSelected={isSelected}>
        {children}
      </TabPanel>
    </SafeAreaInsetsContext>
  );
}

function NavigatorTabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  function selectTab(name: string): void {
    // A list scrolls to its top on this event, if its tab is already selected.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return <TabBar tabs={tabs} selectedName={state.routes[state.index]?.name} onSelect={selectTab} />;
}

interface TabLayoutProps {
  tabs: TabDefinition[];
  /** Renders every route in the background, rather than when it is first selected. */
  isPreloaded?: boolean;
  /** Pass false while a parent layout renders the TabBar. */
  hasTabBar?: boolean;
}

/** A route that is missing from `tabs` has no button, but its address still opens. */
export function TabLayout({
  tabs,
  isPreloaded = false,
  hasTabBar = true,
}: TabLayoutProps): ReactNode {
  const tabBarPosition = useIsDesktop() ? 'left' : 'bottom';
  return (
    <IsLaidOutContext value={useIsFocused()}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false, lazy: !isPreloaded, tabBarPosition }}
        screenLayout={({ route, children }) => <TabScene routeKey={route.key}>{children}</TabScene>}
        tabBar={(props) => hasTabBar && <NavigatorTabBar tabs={tabs} {...props} />}
      />
    </IsLaidOutContext>
  );
}
