import { STEP_INSTRUCTIONS } from '@chef-hire/core/chefs/application';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import { Button, Notice, Row } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { STEP_LINKS } from './application-steps';
import { SubmitApplicationButton } from './submit-application-button';

const UNVERIFIED_TITLE = "You don't have the Verified badge";

/** Tells an admitted chef without the badge what to do next. */
export function VerificationNotice({ kitchen }: { kitchen: Kitchen }): ReactNode {
  if (kitchen.verifiedAt !== null) return null;

  const reason = kitchen.rejectionReason ?? 'Most customers only see verified chefs.';
  const [nextStep] = kitchen.incompleteSteps;
  if (nextStep) {
    const { title, href } = STEP_LINKS[nextStep];
    return (
      <Notice
        tone="caution"
        title={UNVERIFIED_TITLE}
        message={`${reason}\n${STEP_INSTRUCTIONS[nextStep]}`}
      >
        <Row>
          <Button variant="outline" size="small" label={`Open ${title}`} href={href} />
        </Row>
      </Notice>
    );
  }
  if (kitchen.submittedAt !== null) {
    return (
      <Notice
        tone="caution"
        title="We're checking your portrait"
        message="You get the Verified badge once it matches your ID."
      />
    );
  }
  return (
    <Notice tone="caution" title={UNVERIFIED_TITLE} message={reason}>
      <Row>
        <SubmitApplicationButton variant="outline" size="small" label="Ask for a check" />
      </Row>
    </Notice>
  );
}
