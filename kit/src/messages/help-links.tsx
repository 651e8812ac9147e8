import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { getOtherPartyName } from '../engagements';
import { ListGroup, ListRow, showErrorToast, showToast, useConfirm } from '../ui';
import { blockOtherParty } from './block-queries';

function BlockRow({ engagement }: { engagement: Engagement }): ReactNode {
  const name = isolateText(getOtherPartyName(engagement));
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

/** What a customer or chef can do when an engagement goes wrong. */
export function HelpLinks({ engagement }: { engagement: Engagement }): ReactNode {
  return (
    <ListGroup>
      <ListRow icon={Flag} title="Report a problem" href={`/orders/${engagement.id}/problem`} />
      <BlockRow engagement={engagement} />
    </ListGroup>
  );
}
