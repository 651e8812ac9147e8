import type { ReactNode } from 'react';
import { getPhotoUrl } from '../data';
import { Avatar, type AvatarProps } from '../ui';

interface ChefAvatarProps extends Pick<AvatarProps, 'size' | 'hasRing'> {
  chef: { displayName: string; portraitPhotoId: string | null };
}

export function ChefAvatar({ chef, ...avatarProps }: ChefAvatarProps): ReactNode {
  return (
    <Avatar
      {...avatarProps}
      uri={getPhotoUrl(chef.portraitPhotoId, 'thumbnail')}
      name={chef.displayName}
    />
  );
}
