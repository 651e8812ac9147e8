import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { QueryScreen } from '@chef-hire/kit/data';
import { navigateBack } from '@chef-hire/kit/ui';
import type { ComponentType, ReactNode } from 'react';
import { useFreshQuery } from '../forms/use-fresh-query';
import { useKitchen } from './kitchen-queries';

const KITCHEN_HREF = '/kitchen';

export interface SettingFormProps {
  kitchen: Kitchen;
  title: string;
  backHref: string;
}

interface KitchenSettingProps {
  title: string;
  form: ComponentType<SettingFormProps>;
}

/** Mounts `form` once the kitchen has loaded. */
export function KitchenSetting({ title, form: Form }: KitchenSettingProps): ReactNode {
  return (
    <QueryScreen query={useFreshQuery(useKitchen())} title={title} backHref={KITCHEN_HREF}>
      {(kitchen) => <Form kitchen={kitchen} title={title} backHref={KITCHEN_HREF} />}
    </QueryScreen>
  );
}

export function returnToKitchen(): void {
  navigateBack(KITCHEN_HREF);
}
