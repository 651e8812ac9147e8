import {
  listChefDecisions,
  type ChefCase,
  type ChefDecision,
} from '@chef-hire/core/operations/chef-cases';
import { Row } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { ActionButton, type ActionDescription } from './action-button';
import { decideChef } from './desk-mutations';

const MATCH_REASON = 'The ID, selfie and portrait show the same person.';
const CHEF_REASON_HINT = 'The chef sees it.';

const DECISIONS: Record<ChefDecision, ActionDescription> = {
  admit_and_verify: {
    label: 'Admit and verify',
    consequence: 'Customers can find this kitchen at once, with the verified badge.',
    defaultReason: MATCH_REASON,
  },
  admit: {
    label: 'Admit only',
    variant: 'secondary',
    consequence:
      'The kitchen can sell without the badge. Customers see it only when they turn off “Verified only”.',
  },
  verify: {
    label: 'Verify',
    consequence: 'The profile shows the verified badge.',
    defaultReason: MATCH_REASON,
  },
  reject: {
    label: 'Reject',
    variant: 'danger',
    consequence: 'The chef can fix what you name here, and send it again.',
    reasonHint: CHEF_REASON_HINT,
  },
  suspend: {
    label: 'Suspend',
    variant: 'danger',
    consequence:
      "The kitchen is hidden, and its active orders and bookings are cancelled and refunded. Reinstating it doesn't bring them back.",
    reasonHint: CHEF_REASON_HINT,
  },
  reinstate: { label: 'Reinstate', consequence: 'Customers can find this kitchen again.' },
};

export function ChefDecisions({ chef }: { chef: ChefCase }): ReactNode {
  // The portrait on screen when the button was pressed. A refetch may replace it behind the open sheet.
  const [portraitPhotoId, setPortraitPhotoId] = useState<string | null>(null);

  return (
    <Row wrap>
      {listChefDecisions(chef).map((decision) => (
        <ActionButton
          key={decision}
          {...DECISIONS[decision]}
          grow
          onOpen={() => setPortraitPhotoId(chef.portraitPhotoId)}
          onSubmit={({ reason }) => decideChef(chef.id, { decision, reason, portraitPhotoId })}
        />
      ))}
    </Row>
  );
}
