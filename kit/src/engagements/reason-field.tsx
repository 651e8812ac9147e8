import { reasonSchema } from '@chef-hire/core/engagements/moves';
import type { Role } from '@chef-hire/core/engagements/statuses';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { FormTextField, type AppForm } from '../forms';

export const requiredReasonSchema = z.object({ reason: reasonSchema.min(1, 'Give a reason.') });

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
