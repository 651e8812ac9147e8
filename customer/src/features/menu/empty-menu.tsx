import { EmptyState } from '@chef-hire/kit/ui';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

export function EmptyMenu({ isFiltered }: { isFiltered: boolean }): ReactNode {
  return (
    <EmptyState
      icon={Utensils}
      title={
        isFiltered ? 'Nothing here fits your diet and allergies' : 'No meals on sale right now'
      }
      action={{ label: 'Find another chef', href: '/' }}
    />
  );
}
