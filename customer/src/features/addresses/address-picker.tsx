import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { formatAddress, formatStreet } from '@chef-hire/core/places/format-address';
import { QueryView } from '@chef-hire/kit/data';
import { SubmitButton, useDiscardGuard } from '@chef-hire/kit/forms';
import {
  Button,
  FieldError,
  ListGroup,
  ListRow,
  RadioRow,
  Sheet,
  Skeleton,
  Stack,
} from '@chef-hire/kit/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { AddressFormFields, useAddressForm } from './address-form';
import { useAddresses } from './address-queries';

interface AddressPickerProps {
  /** The chosen address's id. */
  value: string | undefined;
  onChange: (addressId: string) => void;
  error?: string;
}

interface AddressSheetProps extends AddressPickerProps {
  addresses: SavedAddress[];
  onClose: () => void;
}

/** One Sheet holds both the list and the form, because iOS cannot open a modal while another closes. */
function AddressSheet({ addresses, value, onChange, onClose }: AddressSheetProps): ReactNode {
  const [isAdding, setIsAdding] = useState(addresses.length === 0);

  function selectAddress(address: SavedAddress): void {
    onChange(address.id);
    onClose();
  }

  const form = useAddressForm({ onSaved: selectAddress });
  const guardDiscard = useDiscardGuard(form.formState.isDirty);

  if (isAdding) {
    return (
      <Sheet
        isOpen
        title="New address"
        onClose={() => guardDiscard(onClose)}
        footer={<SubmitButton form={form} label="Save address" />}
      >
        <AddressFormFields form={form} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title="Choose an address"
      onClose={onClose}
      footer={
        <Button
          label="Add a new address"
          variant="secondary"
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Stack role="radiogroup" aria-label="Saved addresses">
        {addresses.map((address) => (
          <RadioRow
            key={address.id}
            label={address.label}
            hint={formatAddress(address)}
            isSelected={address.id === value}
            onPress={() => selectAddress(address)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

/** Shows the chosen address, and opens a sheet to choose another or add one. */
export function AddressPicker(props: AddressPickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const addressesQuery = useAddresses();
  const address = addressesQuery.data?.items.find(({ id }) => id === props.value);

  return (
    <QueryView query={addressesQuery} skeleton={<Skeleton height={68} />}>
      {({ items }) => (
        <Stack gap={4}>
          <ListGroup>
            <ListRow
              icon={MapPin}
              title={address?.label ?? (items.length > 0 ? 'Choose an address' : 'Add an address')}
              subtitle={address ? formatStreet(address) : 'We need the street and number'}
              onPress={() => setIsOpen(true)}
            />
          </ListGroup>
          <FieldError message={props.error} />
          {isOpen && <AddressSheet {...props} addresses={items} onClose={() => setIsOpen(false)} />}
        </Stack>
      )}
    </QueryView>
  );
}
