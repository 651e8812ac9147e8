import { codeRequestSchema } from '@chef-hire/core/accounts/sign-in';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useInfoLinks } from '../account';
import { useConfig } from '../data';
import { FormTextField, SubmitButton, useAppForm } from '../forms';
import { Heading, Row, Screen, Stack, Text, TextLink } from '../ui';
import { DinnerTableIllustration } from './dinner-table-illustration';
import { requestCode, type Challenge } from './sign-in-requests';

export interface Greeting {
  headline: string;
  tagline: string;
}

/** Three links fit across 360 points. Where they wrap, their touch targets do not overlap. */
function InfoLinks(): ReactNode {
  return (
    <Row gap={16} wrap style={{ rowGap: 24 }}>
      {useInfoLinks().map((link) => (
        <TextLink key={link.label} {...link} />
      ))}
    </Row>
  );
}

interface ContactStepProps extends Greeting {
  initialContact: string;
  onCodeSent: (challenge: Challenge) => void;
}

export function ContactStep({
  headline,
  tagline,
  initialContact,
  onCodeSent,
}: ContactStepProps): ReactNode {
  const canGoBack = useNavigation().canGoBack();
  const isSmsEnabled = useConfig().data?.isSmsEnabled ?? true;
  const form = useAppForm({
    schema: codeRequestSchema,
    defaultValues: { contact: initialContact },
    onSubmit: async ({ contact }) => onCodeSent(await requestCode(contact)),
  });

  return (
    <Screen
      title="Chef Hire"
      header={canGoBack ? 'back' : 'large'}
      footer={<SubmitButton form={form} label="Send code" offlineReason={null} />}
    >
      <DinnerTableIllustration />
      <Stack gap={8} paddingVertical={8}>
        <Heading size="large">{headline}</Heading>
        <Text color="muted">{tagline}</Text>
      </Stack>
      <FormTextField
        control={form.control}
        name="contact"
        label={isSmsEnabled ? 'Phone or e-mail' : 'E-mail'}
        hint="We'll send you a code to sign in or sign up."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <InfoLinks />
    </Screen>
  );
}
