import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { ApiError } from '@chef-hire/kit/data';
import { Button, ErrorNotice, Notice, Sheet, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { EditDraftButton } from './edit-draft-button';
import type { PaymentFailure } from './use-payment';

const NO_RESPONSE_MESSAGE =
  "We didn't hear back about your payment. You can safely try again: you won't be charged twice.";

interface DraftChangesSheetProps {
  error: ApiError;
  onClose: () => void;
}

function DraftChangesSheet({ error, onClose }: DraftChangesSheetProps): ReactNode {
  // Two lines of one meal report the same change.
  const changes = [...new Set(Object.values(error.fields))];
  return (
    <Sheet
      isOpen
      title="Before you pay"
      onClose={onClose}
      footer={<Button label="Review the changes" onPress={onClose} />}
    >
      <Text>{error.message}</Text>
      {changes.map((change) => (
        <Notice key={change} tone="caution" message={change} />
      ))}
    </Sheet>
  );
}

interface PaymentFailureViewProps {
  failure: PaymentFailure;
  draft: Engagement;
  onDismiss: () => void;
}

export function PaymentFailureView({
  failure: { error, revision },
  draft,
  onDismiss,
}: PaymentFailureViewProps): ReactNode {
  if (error.code === 'draft_changed') {
    return <DraftChangesSheet error={error} onClose={onDismiss} />;
  }
  // The Pay button itself reports a pending payment, for as long as it is pending.
  if (error.code === 'payment_pending' || revision !== draft.revision) return null;
  return (
    <>
      <ErrorNotice message={error.isNetworkError ? NO_RESPONSE_MESSAGE : error.message} />
      {error.status === 409 && <EditDraftButton draft={draft} />}
    </>
  );
}
