import type { Role } from '@chef-hire/core/engagements/statuses';
import type { ReactNode } from 'react';
import { FormTextField, type AppForm } from '../forms';

interface ReasonFieldProps {
  form: AppForm<{ reason: string }>;
  viewerRole: Role;
}

export function ReasonField({ form, viewerRole }: ReasonFieldProps): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name="reason"
      label="Reason"
      hint={
        viewerRole === 'chef' ? 'The customer sees it.' : 'The customer and the chef both see it.'
      }
      onSubmitEditing={form.submit}
    />
  );
}
