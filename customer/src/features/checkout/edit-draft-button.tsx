import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { Button, navigateBack } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

export function getEditHref({ kind, chef }: Engagement): string {
  return kind === 'order' ? '/cart' : `/book/${chef.id}`;
}

export function EditDraftButton({ draft }: { draft: Engagement }): ReactNode {
  return (
    <Button
      label={`Change ${draft.kind}`}
      variant="outline"
      size="small"
      onPress={() => navigateBack(getEditHref(draft))}
    />
  );
}
