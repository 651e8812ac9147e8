import { EmptyState } from '@chef-hire/kit/ui';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { openDiscover } from '../discover/open-discover';

export function EmptyMenu({ isFiltered }: { isFiltered: boolean }): ReactNode {
  return (
    <EmptyState
      icon={Utensils}
      title={
        isFiltered ? 'Nothing here fits your diet and allergies' : 'No meals on sale right now'
      }
      action={{ label: 'Find another chef', onPress: openDiscover }}
    />
  );
}
