import type { OrderDetails } from '@chef-hire/core/orders/schemas';
import { QueryView } from '@chef-hire/kit/data';
import {
  Button,
  ListRow,
  RadioRow,
  Sheet,
  showErrorToast,
  Skeleton,
  Stack,
} from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import Bike from 'lucide-react-native/icons/bike';
import { useState, type ReactNode } from 'react';
import { useCouriers } from '../couriers/courier-queries';
import { assignCourier } from './ticket-queries';

const IN_PERSON = { id: null, name: 'Me, in person' };

export function CourierRow({
  orderId,
  courier,
}: {
  orderId: string;
  courier: OrderDetails['courier'];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const couriersQuery = useCouriers();
  const closeSheet = (): void => setIsOpen(false);
  const mutation = useMutation({
    mutationFn: (courierId: string | null) => assignCourier(orderId, courierId),
    onSuccess: closeSheet,
    onError: showErrorToast,
  });
  const selectedId = mutation.isPending ? mutation.variables : (courier?.id ?? IN_PERSON.id);

  return (
    <>
      <ListRow
        icon={Bike}
        title="Who delivers?"
        detail={courier?.firstName ?? IN_PERSON.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Who delivers?" isOpen={isOpen} onClose={closeSheet}>
        <QueryView query={couriersQuery} skeleton={<Skeleton height={88} />}>
          {({ items }) => (
            <Stack gap={4} role="radiogroup" aria-label="Courier">
              {[IN_PERSON, ...items].map(({ id, name }) => (
                <RadioRow
                  key={id ?? name}
                  label={name}
                  isSelected={id === selectedId}
                  onPress={() => mutation.mutate(id)}
                />
              ))}
            </Stack>
          )}
        </QueryView>
        <Button
          variant="secondary"
          label="Invite a courier"
          href="/kitchen/couriers"
          onPress={closeSheet}
        />
      </Sheet>
    </>
  );
}
