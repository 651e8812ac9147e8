import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { SERVER_URL, useConfig } from '@chef-hire/kit/data';
import { shareLink } from '@chef-hire/kit/device/files';
import { IconButton } from '@chef-hire/kit/ui';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

export function ShareButton({ chef }: { chef: ChefProfile }): ReactNode {
  const url = `${useConfig().data?.publicUrl ?? SERVER_URL}/chefs/${chef.id}`;

  return (
    <IconButton
      icon={Share}
      label="Share"
      variant="outline"
      onPress={() => void shareLink({ title: chef.displayName, url })}
    />
  );
}
