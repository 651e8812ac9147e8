import { AddressFields } from '@chef-hire/kit/places';
import { Notice } from '@chef-hire/kit/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

export function KitchenAddressFields(): ReactNode {
  return (
    <>
      <Notice
        icon={Lock}
        message="Only you, your couriers and our team see this address. Customers see just your neighborhood."
      />
      <AddressFields instructionsLabel="Pickup instructions (optional)" />
    </>
  );
}
