import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Courier } from '@chef-hire/core/chefs/couriers';
import { QueryView } from '@chef-hire/kit/data';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  showErrorToast,
  Text,
  useConfirm,
} from '@chef-hire/kit/ui';
import Bike from 'lucide-react-native/icons/bike';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { removeCourier, useCouriers } from './courier-queries';
import { InviteCourierSheet } from './invite-courier-sheet';

function CourierRow({ courier }: { courier: Courier }): ReactNode {
  const confirm = useConfirm();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${isolateText(courier.name)}?`,
      message: 'Any deliveries you gave them come back to you.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeCourier(courier.id).catch(showErrorToast);
  }

  return (
    <ListRow
      title={courier.name}
      subtitle={courier.contact}
      trailing={
        <IconButton
          icon={Trash}
          label={`Remove ${courier.name}`}
          onPress={() => void confirmRemoval()}
        />
      }
    />
  );
}

function CourierList({ couriers }: { couriers: Courier[] }): ReactNode {
  if (couriers.length === 0) {
    return (
      <EmptyState
        icon={Bike}
        title="You deliver in person"
        message="Invite someone you trust, then give them deliveries from each order."
      />
    );
  }
  return (
    <>
      <Text color="muted">Give a courier a delivery from any order that you have accepted.</Text>
      <ListGroup>
        {couriers.map((courier) => (
          <CourierRow key={courier.id} courier={courier} />
        ))}
      </ListGroup>
    </>
  );
}

export function CouriersScreen(): ReactNode {
  const couriersQuery = useCouriers();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      title="Couriers"
      backHref="/kitchen"
      footer={<Button icon={Plus} label="Invite a courier" onPress={() => setIsInviting(true)} />}
    >
      <QueryView query={couriersQuery}>{({ items }) => <CourierList couriers={items} />}</QueryView>
      {isInviting && <InviteCourierSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
