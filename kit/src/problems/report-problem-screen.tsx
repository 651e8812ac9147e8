import type { Engagement } from '@chef-hire/core/engagements/schemas';
import {
  MAX_PROBLEM_PHOTO_COUNT,
  PROBLEM_CATEGORIES_BY_ROLE,
  PROBLEM_LABELS,
  problemInputSchema,
} from '@chef-hire/core/operations/reports';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { createId, QueryScreen } from '../data';
import { formatEngagementTitle, getOtherPartyName, useEngagement } from '../engagements';
import { FormChipGroup, FormScreen, FormTextField, useAppForm } from '../forms';
import { FormPhotoListField } from '../photos';
import { createOptions, LiveRegion, navigateBack, Notice, showToast } from '../ui';
import { reportProblem } from './report-queries';

const TITLE = 'Report a problem';

function EmergencyNotice(): ReactNode {
  const title = 'Call emergency services first';
  const message =
    "An allergic reaction can get worse quickly. Call your local emergency number now, and use an epinephrine auto-injector if one was prescribed. Don't wait for our answer.";
  return (
    <LiveRegion role="alert" message={`${title}. ${message}`}>
      <Notice tone="danger" title={title} message={message} />
    </LiveRegion>
  );
}

function ProblemForm({ engagement }: { engagement: Engagement }): ReactNode {
  const engagementHref = `/orders/${engagement.id}`;
  const role = engagement.viewerRole === 'chef' ? 'chef' : 'customer';
  const [reportId] = useState(createId);
  const form = useAppForm({
    schema: problemInputSchema,
    defaultValues: { id: reportId, text: '', photoIds: [] },
    async onSubmit(report) {
      await reportProblem(engagement.id, report);
      showToast('Report sent');
      navigateBack(engagementHref);
    },
  });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={`${formatEngagementTitle(engagement)} · ${getOtherPartyName(engagement)}`}
      backHref={engagementHref}
      submitLabel="Send report"
    >
      <FormChipGroup
        control={control}
        name="category"
        label="What went wrong?"
        options={createOptions(PROBLEM_CATEGORIES_BY_ROLE[role], PROBLEM_LABELS)}
      />
      {category === 'allergic_reaction' && <EmergencyNotice />}
      <FormTextField
        control={control}
        name="text"
        label="What happened?"
        hint="Only the Chef Hire team sees your report."
        multiline
      />
      <FormPhotoListField
        form={form}
        name="photoIds"
        label="Photos (optional)"
        maxCount={MAX_PROBLEM_PHOTO_COUNT}
      />
    </FormScreen>
  );
}

export function ReportProblemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useEngagement(id)} title={TITLE}>
      {(engagement) => <ProblemForm engagement={engagement} />}
    </QueryScreen>
  );
}
