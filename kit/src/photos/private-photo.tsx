import type { PhotoSize } from '@chef-hire/core/photos/photo-path';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { getAuthorizationHeaders, getPhotoUrl } from '../data';
import { Photo } from '../ui';

interface PrivatePhotoProps extends Omit<ComponentProps<typeof Photo>, 'uri' | 'headers' | 'alt'> {
  photoId: string | null;
  size: PhotoSize;
  label: string;
}

/** A Photo that is requested with the session token and is never cached. */
export function PrivatePhoto({
  photoId,
  size,
  label,
  ...photoProps
}: PrivatePhotoProps): ReactNode {
  const [headers] = useState(getAuthorizationHeaders);
  return <Photo {...photoProps} uri={getPhotoUrl(photoId, size)} headers={headers} alt={label} />;
}
