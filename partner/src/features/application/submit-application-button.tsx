import { useOfflineReason } from '@chef-hire/kit/data';
import { Button, showErrorToast, type ButtonProps } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { submitApplication } from '../kitchen/kitchen-queries';

export function SubmitApplicationButton(
  buttonProps: Pick<ButtonProps, 'label' | 'variant' | 'size'>,
): ReactNode {
  const offlineReason = useOfflineReason();
  const submission = useMutation({ mutationFn: submitApplication, onError: showErrorToast });
  return (
    <Button
      {...buttonProps}
      isPending={submission.isPending}
      disabledReason={offlineReason}
      onPress={() => submission.mutate()}
    />
  );
}
