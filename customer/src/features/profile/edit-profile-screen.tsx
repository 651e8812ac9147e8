import type { ProfileInput } from '@chef-hire/core/accounts/profile';
import { QueryScreen, useMe, type Me } from '@chef-hire/kit/data';
import { useEngagementList } from '@chef-hire/kit/engagements';
import { FormScreen } from '@chef-hire/kit/forms';
import { navigateBack } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { AllergyChangeNotice } from './allergy-change-notice';
import { ProfileFields, useProfileForm } from './profile-form';

const SCREEN_PROPS = { title: 'Edit profile', backHref: '/profile' };

function hasAllergyChange(previous: ProfileInput, current: ProfileInput): boolean {
  return (
    previous.allergies !== current.allergies ||
    previous.allergens.length !== current.allergens.length ||
    previous.allergens.some((allergen) => !current.allergens.includes(allergen))
  );
}

function ProfileEditor({ me }: { me: Me }): ReactNode {
  const [hasAllergyNotice, setHasAllergyNotice] = useState(false);
  const activeEngagements = useEngagementList({ state: 'active' });
  // While the list is unknown, the notice is shown: omitting it could be dangerous.
  const mayHaveActiveEngagements = activeEngagements.data?.pages[0]?.items.length !== 0;

  const form = useProfileForm(me, (profile) => {
    if (mayHaveActiveEngagements && hasAllergyChange(me, profile)) setHasAllergyNotice(true);
    else navigateBack('/profile');
  });

  if (hasAllergyNotice) return <AllergyChangeNotice />;
  return (
    <FormScreen {...SCREEN_PROPS} form={form} submitLabel="Save profile">
      <ProfileFields form={form} />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <QueryScreen query={useMe()} {...SCREEN_PROPS}>
      {(me) => <ProfileEditor me={me} />}
    </QueryScreen>
  );
}
