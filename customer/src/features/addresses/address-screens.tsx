import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { isolateText } from '@chef-hire/core/common/isolate-text';
import { QueryScreen, useIsOnline } from '@chef-hire/kit/data';
import { FormScreen } from '@chef-hire/kit/forms';
import { NotFoundScreen } from '@chef-hire/kit/shell';
import { Button, navigateBack, showErrorToast, useConfirm } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AddressFormFields, useAddressForm } from './address-form';
import { deleteAddress, useAddresses } from './address-queries';

function closeScreen(): void {
  navigateBack('/profile');
}

interface DeleteAddressButtonProps {
  address: SavedAddress;
  onConfirm: () => void;
}

function DeleteAddressButton({ address, onConfirm }: DeleteAddressButtonProps): ReactNode {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: deleteAddress,
    onSuccess: closeScreen,
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${isolateText(address.label)}?`,
      message: 'Orders and bookings that you have already placed still go to this address.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirm();
    deletion.mutate(address.id);
  }

  return (
    <Button
      label="Delete address"
      variant="danger"
      icon={Trash}
      isDisabled={!isOnline}
      isPending={deletion.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}

interface AddressEditorProps {
  title: string;
  savedAddress?: SavedAddress;
}

function AddressEditor({ title, savedAddress }: AddressEditorProps): ReactNode {
  const form = useAddressForm({ savedAddress, onSaved: closeScreen });
  return (
    <FormScreen form={form} title={title} backHref="/profile" submitLabel="Save address">
      <AddressFormFields form={form} />
      {savedAddress && (
        <DeleteAddressButton address={savedAddress} onConfirm={() => form.reset()} />
      )}
    </FormScreen>
  );
}

export function NewAddressScreen(): ReactNode {
  const title = 'New address';
  return (
    <QueryScreen query={useAddresses()} title={title} backHref="/profile">
      {() => <AddressEditor title={title} />}
    </QueryScreen>
  );
}

export function EditAddressScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = 'Edit address';
  return (
    <QueryScreen query={useAddresses()} title={title} backHref="/profile">
      {({ items }) => {
        const address = items.find((item) => item.id === id);
        return address ? (
          <AddressEditor title={title} savedAddress={address} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </QueryScreen>
  );
}
