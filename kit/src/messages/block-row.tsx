import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { ListRow, showErrorToast, showToast, useConfirm } from '../ui';
import { blockOtherParty } from './block-queries';
import { getOtherPartyName } from './party-names';

export function BlockRow({ engagement }: { engagement: Engagement }): ReactNode {
  const name = getOtherPartyName(engagement);
  const confirm = useConfirm();
  const mutation = useMutation({
    mutationFn: blockOtherParty,
    onError: showErrorToast,
    onSuccess: () =>
      showToast(`You blocked ${name}.`, {
        action: { label: 'Manage', onPress: () => router.push('/blocked') },
      }),
  });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Block ${name}?`,
      message:
        'There will be no more messages, orders or bookings between you. Anything already paid for goes ahead.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(engagement.id);
  }

  return <ListRow icon={Ban} title={`Block ${name}`} onPress={() => void confirmBlock()} />;
}
