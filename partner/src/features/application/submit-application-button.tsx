import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { formatCount } from '@chef-hire/core/common/text';
import { useOfflineReason } from '@chef-hire/kit/data';
import { Button, showErrorToast } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { submitApplication } from '../kitchen/kitchen-queries';

interface SubmitApplicationButtonProps {
  kitchen: Kitchen;
  label: string;
}

export function SubmitApplicationButton({
  kitchen,
  label,
}: SubmitApplicationButtonProps): ReactNode {
  const offlineReason = useOfflineReason();
  const submission = useMutation({ mutationFn: submitApplication, onError: showErrorToast });
  const incompleteCount = kitchen.incompleteSteps.length;
  return (
    <Button
      label={label}
      isPending={submission.isPending}
      disabledReason={
        incompleteCount > 0
          ? `Finish ${formatCount(incompleteCount, 'more step')} first.`
          : offlineReason
      }
      onPress={() => submission.mutate()}
    />
  );
}
