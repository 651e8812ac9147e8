import { courierInvitationSchema } from '@chef-hire/core/chefs/couriers';
import { useConfig } from '@chef-hire/kit/data';
import { FormTextField, SubmitButton, useAppForm, useDiscardGuard } from '@chef-hire/kit/forms';
import { Sheet } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { inviteCourier } from './courier-queries';

export function InviteCourierSheet({ onClose }: { onClose: () => void }): ReactNode {
  const isSmsEnabled = useConfig().data?.isSmsEnabled;
  const form = useAppForm({
    schema: courierInvitationSchema,
    defaultValues: { name: '', contact: '' },
    onSubmit: (invitation) => inviteCourier(invitation).then(onClose),
  });
  const guardDiscard = useDiscardGuard(form.formState.isDirty);

  return (
    <Sheet
      title="Invite a courier"
      isOpen
      onClose={() => guardDiscard(onClose)}
      footer={<SubmitButton form={form} label="Send invitation" />}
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
    </Sheet>
  );
}
