import { signOut, type Me } from '@chef-hire/kit/data';
import { SubmitButton } from '@chef-hire/kit/forms';
import { SignInGate, useReturnHref } from '@chef-hire/kit/shell';
import { Button, Screen, Section, Text } from '@chef-hire/kit/ui';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AddressPicker } from '../addresses/address-picker';
import { ProfileFields, useProfileForm } from './profile-form';

function AddressSection(): ReactNode {
  const [addressId, setAddressId] = useState<string>();
  return (
    <Section title="Address" description="See who delivers to you, and for how much.">
      <AddressPicker value={addressId} onChange={setAddressId} />
    </Section>
  );
}

function ProfileSetup({ me }: { me: Me }): ReactNode {
  const returnHref = useReturnHref();
  const form = useProfileForm(me, () => router.dismissTo(returnHref));
  return (
    <Screen
      title="Welcome"
      header="large"
      headerAction={
        <Button label="Sign out" variant="plain" size="small" onPress={() => void signOut()} />
      }
      footer={<SubmitButton form={form} label="Save and continue" />}
    >
      <Text color="muted">
        Tell us who we&apos;re cooking for. Only your name is needed for now.
      </Text>
      <ProfileFields form={form} />
      <AddressSection />
    </Screen>
  );
}

export function WelcomeScreen(): ReactNode {
  return <SignInGate>{(me) => <ProfileSetup me={me} />}</SignInGate>;
}
