import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatAddress } from '@chef-hire/core/places/format-address';
import { QueryView } from '@chef-hire/kit/data';
import { ListGroup, ListRow, Skeleton } from '@chef-hire/kit/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAddresses } from './address-queries';

export function AddressList(): ReactNode {
  return (
    <QueryView query={useAddresses()} skeleton={<Skeleton height={120} />}>
      {({ items }) => (
        <ListGroup>
          {items.map((address) => (
            <ListRow
              key={address.id}
              icon={MapPin}
              title={address.isDefault ? `${isolateText(address.label)} (default)` : address.label}
              subtitle={formatAddress(address)}
              href={`/addresses/${address.id}`}
            />
          ))}
          <ListRow icon={Plus} color="brand" title="Add an address" href="/addresses/new" />
        </ListGroup>
      )}
    </QueryView>
  );
}
