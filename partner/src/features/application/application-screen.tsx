import {
  APPLICATION_STEPS,
  STEP_INSTRUCTIONS,
  type ApplicationStep,
} from '@chef-hire/core/chefs/application';
import type { Kitchen } from '@chef-hire/core/chefs/kitchen';
import {
  Button,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
  useAnnouncement,
} from '@chef-hire/kit/ui';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { STEP_LINKS } from './application-steps';
import { SubmitApplicationButton } from './submit-application-button';

const SUBMITTED_TITLE = 'Application sent';

function DecisionNotice({ kitchen }: { kitchen: Kitchen }): ReactNode {
  const isSubmitted = kitchen.status === 'submitted';
  useAnnouncement(isSubmitted ? SUBMITTED_TITLE : (kitchen.rejectionReason ?? ''));

  if (isSubmitted) {
    return (
      <Notice
        tone="good"
        title={SUBMITTED_TITLE}
        message="We'll tell you as soon as a person has checked it."
      />
    );
  }
  if (kitchen.rejectionReason === null) return null;
  return (
    <Notice tone="danger" title="We couldn't approve it yet" message={kitchen.rejectionReason} />
  );
}

function StepRow({ kitchen, step }: { kitchen: Kitchen; step: ApplicationStep }): ReactNode {
  const { title, href, formatSummary } = STEP_LINKS[step];
  const isComplete = !kitchen.incompleteSteps.includes(step);
  const subtitle = isComplete ? formatSummary(kitchen) : STEP_INSTRUCTIONS[step];
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${isComplete ? 'done' : 'to do'}. ${subtitle}`}
      href={href}
      leading={
        <Icon
          icon={isComplete ? CircleCheck : Circle}
          size={24}
          color={isComplete ? 'good' : 'muted'}
        />
      }
    />
  );
}

/** Opens the next step, and sends the application once none is left. */
function MainAction({ kitchen }: { kitchen: Kitchen }): ReactNode {
  const [nextStep] = kitchen.incompleteSteps;
  if (nextStep) {
    const { title, href } = STEP_LINKS[nextStep];
    return <Button label={`Next: ${title}`} href={href} />;
  }
  const label = kitchen.status === 'rejected' ? 'Send application again' : 'Send application';
  return <SubmitApplicationButton label={label} />;
}

export function ApplicationScreen({ kitchen }: { kitchen: Kitchen }): ReactNode {
  const completeCount = APPLICATION_STEPS.length - kitchen.incompleteSteps.length;
  return (
    <Screen
      title="Your application"
      subtitle={kitchen.displayName}
      header="large"
      footer={kitchen.status !== 'submitted' && <MainAction kitchen={kitchen} />}
    >
      <DecisionNotice kitchen={kitchen} />
      <Section
        title="Checklist"
        action={<Text color="muted">{`${completeCount} of ${APPLICATION_STEPS.length} done`}</Text>}
        description="Customers can't see your kitchen until we approve it."
      >
        <ListGroup>
          {APPLICATION_STEPS.map((step) => (
            <StepRow key={step} kitchen={kitchen} step={step} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
