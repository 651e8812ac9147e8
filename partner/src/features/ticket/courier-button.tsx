import type { Courier } from '@chef-hire/core/chefs/couriers';
import type { OrderDetails } from '@chef-hire/core/orders/schemas';
import { QueryView } from '@chef-hire/kit/data';
import { Button, Sheet, Skeleton, type Option } from '@chef-hire/kit/ui';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { useState, type ReactNode } from 'react';
import { useCouriers } from '../couriers/courier-queries';
import { OptionList } from './option-list';
import { assignCourier } from './ticket-queries';

const TITLE = 'Who delivers?';

interface CourierButtonProps {
  orderId: string;
  courier: OrderDetails['courier'];
}

function listCourierOptions(couriers: Courier[]): Option<string | null>[] {
  return [
    { value: null, label: 'Me, in person' },
    ...couriers.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

function CourierSheet({
  orderId,
  courier,
  onClose,
}: CourierButtonProps & { onClose: () => void }): ReactNode {
  function openCouriers(): void {
    onClose();
    router.push('/kitchen/couriers');
  }

  return (
    <Sheet title={TITLE} isOpen onClose={onClose}>
      <QueryView query={useCouriers()} skeleton={<Skeleton height={88} />}>
        {({ items }) => (
          <OptionList
            label="Courier"
            options={listCourierOptions(items)}
            value={courier?.id ?? null}
            onSave={(courierId) => assignCourier(orderId, courierId).then(onClose)}
          />
        )}
      </QueryView>
      <Button variant="secondary" label="Invite a courier" onPress={openCouriers} />
    </Sheet>
  );
}

export function CourierButton({ orderId, courier }: CourierButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = courier ? `By ${courier.firstName}` : 'I deliver';
  return (
    <>
      <Button
        variant="outline"
        size="small"
        grow
        icon={Bike}
        label={label}
        accessibilityLabel={`${TITLE} ${label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CourierSheet orderId={orderId} courier={courier} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
