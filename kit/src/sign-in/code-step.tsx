import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeEntrySchema,
} from '@chef-hire/core/accounts/sign-in';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { FormTextField, SubmitButton, useAppForm } from '../forms';
import { Button, Screen, showErrorToast, showToast, Stack, Text, TextLink } from '../ui';
import { requestCode, signInWithCode, type Challenge } from './sign-in-requests';

interface CodeStepProps {
  challenge: Challenge;
  onCodeSent: (challenge: Challenge) => void;
  onEditContact: () => void;
}

/** Both steps share one route, so Android's Back would otherwise leave sign-in. */
function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function CodeStep({ challenge, onCodeSent, onEditContact }: CodeStepProps): ReactNode {
  const isEmail = challenge.contact.includes('@');
  const form = useAppForm({
    schema: codeEntrySchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signInWithCode(challenge.id, code),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(challenge.contact),
    onSuccess(newChallenge) {
      showToast('We sent you a new code.');
      onCodeSent(newChallenge);
    },
    onError: showErrorToast,
  });

  // A complete code is submitted without a tap, which makes autofill one step.
  const completeCode = codeEntrySchema.safeParse(useWatch({ control: form.control })).data?.code;
  const submitForm = useEffectEvent(form.submit);
  useEffect(() => {
    if (completeCode) submitForm();
  }, [completeCode]);

  useAndroidBack(onEditContact);

  return (
    <Screen
      title={isEmail ? 'Check your e-mail' : 'Check your texts'}
      header="large"
      footer={<SubmitButton form={form} label="Sign in" offlineReason={null} />}
    >
      <Stack gap={4}>
        <Text color="muted">We sent a {CODE_LENGTH}-digit code to</Text>
        <Text size="large" bold>
          {challenge.contact}
        </Text>
        <TextLink
          label={isEmail ? 'Change address' : 'Change number'}
          color="brand"
          onPress={onEditContact}
        />
      </Stack>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Button
        label="Send a new code"
        variant="plain"
        isPending={resend.isPending}
        onPress={resend.mutate}
      />
    </Screen>
  );
}
