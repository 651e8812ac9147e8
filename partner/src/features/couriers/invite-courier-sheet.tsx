import { courierInvitationSchema } from '@chef-hire/core/chefs/couriers';
import { useConfig } from '@chef-hire/kit/data';
import { FormSheet, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import type { ReactNode } from 'react';
import { inviteCourier } from './courier-queries';

export function InviteCourierSheet({ onClose }: { onClose: () => void }): ReactNode {
  const isSmsEnabled = useConfig().data?.isSmsEnabled;
  const form = useAppForm({
    schema: courierInvitationSchema,
    defaultValues: { name: '', contact: '' },
    onSubmit: (invitation) => inviteCourier(invitation).then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title="Invite a courier"
      submitButton={{ label: 'Send invitation' }}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="contact"
        label={isSmsEnabled ? 'E-mail or phone' : 'E-mail'}
        hint="They sign in with it, and see your address on the deliveries you give them."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
