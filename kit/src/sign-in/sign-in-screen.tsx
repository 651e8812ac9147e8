import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsSignedIn } from '../data';
import { useReturnHref } from '../shell';
import { CodeStep } from './code-step';
import { ContactStep, type Greeting } from './contact-step';
import type { Challenge } from './sign-in-requests';

export function SignInScreen(greeting: Greeting): ReactNode {
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [previousContact, setPreviousContact] = useState('');
  const isSignedIn = useIsSignedIn();
  const returnHref = useReturnHref();

  useEffect(() => {
    if (isSignedIn) router.dismissTo(returnHref);
  }, [isSignedIn, returnHref]);

  if (!challenge) {
    return <ContactStep {...greeting} initialContact={previousContact} onCodeSent={setChallenge} />;
  }
  return (
    <CodeStep
      key={challenge.id}
      challenge={challenge}
      onCodeSent={setChallenge}
      onEditContact={() => {
        setPreviousContact(challenge.contact);
        setChallenge(null);
      }}
    />
  );
}
