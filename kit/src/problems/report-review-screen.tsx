import { reviewReportInputSchema } from '@chef-hire/core/operations/reports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormScreen, FormTextField, useAppForm } from '../forms';
import { navigateBack, showToast, Text } from '../ui';
import { reportReview } from './report-queries';

export function ReportReviewScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const form = useAppForm({
    schema: reviewReportInputSchema,
    defaultValues: { reason: '' },
    async onSubmit(report) {
      await reportReview(id, report);
      showToast("Thank you. We'll check this review.");
      navigateBack();
    },
  });

  return (
    <FormScreen form={form} title="Report a review" submitLabel="Send report">
      <Text color="muted">
        We hide reviews that are abusive, fake or spam, or that reveal private details. A review
        stays up if it is only critical.
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="What is wrong with it?"
        hint="The author isn't told who reported it."
        multiline
      />
    </FormScreen>
  );
}
