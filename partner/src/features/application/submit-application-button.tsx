import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { formatCount } from '@chef-hire/core/common/text';
import { useOfflineReason } from '@chef-hire/kit/data';
import { Button, showErrorToast, type ButtonProps } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { submitApplication } from '../kitchen/kitchen-queries';

interface SubmitApplicationButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'size'> {
  kitchen: Kitchen;
}

export function SubmitApplicationButton({
  kitchen,
  ...buttonProps
}: SubmitApplicationButtonProps): ReactNode {
  const offlineReason = useOfflineReason();
  const submission = useMutation({ mutationFn: submitApplication, onError: showErrorToast });
  const incompleteCount = kitchen.incompleteSteps.length;
  return (
    <Button
      {...buttonProps}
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
