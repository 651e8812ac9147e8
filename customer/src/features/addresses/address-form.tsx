import { savedAddressInputSchema, type SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { postalAddressInputSchema } from '@chef-hire/core/places/address';
import { FormSwitch, FormTextField, useAppForm, type AppForm } from '@chef-hire/kit/forms';
import { AddressFields, EMPTY_ADDRESS } from '@chef-hire/kit/places';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type * as z from 'zod';
import { saveAddress, useAddresses } from './address-queries';

const addressFormSchema = savedAddressInputSchema
  .pick({ label: true, isDefault: true })
  .extend({ address: postalAddressInputSchema });

type AddressForm = AppForm<z.input<typeof addressFormSchema>, z.output<typeof addressFormSchema>>;

interface AddressFormOptions {
  /** Undefined for a new address. */
  savedAddress?: SavedAddress;
  onSaved: (address: SavedAddress) => void;
}

export function useAddressForm({ savedAddress, onSaved }: AddressFormOptions): AddressForm {
  const isFirstAddress = useAddresses().data?.items.length === 0;
  return useAppForm({
    schema: addressFormSchema,
    defaultValues: savedAddress
      ? { label: savedAddress.label, isDefault: savedAddress.isDefault, address: savedAddress }
      : { label: isFirstAddress ? 'Home' : '', isDefault: isFirstAddress, address: EMPTY_ADDRESS },
    async onSubmit({ address, ...details }) {
      onSaved(await saveAddress(savedAddress?.id, { ...address, ...details }));
    },
  });
}

export function AddressFormFields({ form }: { form: AddressForm }): ReactNode {
  const isAlreadyDefault = form.formState.defaultValues?.isDefault;
  return (
    <FormProvider {...form}>
      <AddressFields />
      <FormTextField
        control={form.control}
        name="label"
        label="Save as"
        placeholder="Home, Work, Mom's"
        autoCapitalize="words"
      />
      {!isAlreadyDefault && (
        <FormSwitch control={form.control} name="isDefault" label="Make this my default address" />
      )}
    </FormProvider>
  );
}
