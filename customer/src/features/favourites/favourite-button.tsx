import { useIsSignedIn } from '@chef-hire/kit/data';
import { getSignInHref } from '@chef-hire/kit/shell';
import { IconButton } from '@chef-hire/kit/ui';
import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useFavourites, useSetFavourite } from './favourite-queries';

export function FavouriteButton({ chefId }: { chefId: string }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const favourites = useFavourites().data?.items ?? [];
  const mutation = useSetFavourite(chefId);
  const isFavourite = mutation.isPending
    ? mutation.variables
    : favourites.some(({ id }) => id === chefId);

  function toggleFavourite(): void {
    if (isSignedIn) mutation.mutate(!isFavourite);
    else router.push(getSignInHref(`/chefs/${chefId}`));
  }

  return (
    <IconButton
      icon={Heart}
      variant="outline"
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      color={isFavourite ? 'brand' : 'text'}
      isFilled={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
