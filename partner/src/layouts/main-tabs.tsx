import { useMe } from '@chef-hire/kit/data';
import { TabLayout } from '@chef-hire/kit/shell';
import { useIsDesktop } from '@chef-hire/kit/ui';
import { Redirect, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { isTabName, useTabs } from './tab-definitions';

/** True on the tab of a role that the user lacks, as after a suspension. Cached roles are not trusted. */
function useIsTabForbidden(): boolean {
  const { isFetching } = useMe();
  const tabs = useTabs();
  const routeName = usePathname().slice(1);
  return !isFetching && isTabName(routeName) && !tabs.some(({ name }) => name === routeName);
}

export function FirstTabRedirect(): ReactNode {
  const [firstTab] = useTabs();
  return firstTab && <Redirect href={`/${firstTab.name}`} />;
}

export function MainTabs(): ReactNode {
  const isTabForbidden = useIsTabForbidden();
  return (
    <>
      <TabLayout tabs={useTabs()} hasTabBar={!useIsDesktop()} />
      {isTabForbidden && <FirstTabRedirect />}
    </>
  );
}
