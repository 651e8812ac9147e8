import type { PhotoSize } from '@chef-hire/core/photos/photo-path';
import { useState, type ReactNode } from 'react';
import { getAuthorizationHeaders, getPhotoUrl } from '../data';
import { Photo, type PhotoProps } from '../ui';

export interface StoredPhotoProps extends Pick<PhotoProps, 'fit' | 'width'> {
  photoId: string;
  size: PhotoSize;
  label: string;
  /** A photo that is not public is requested with the session token, and is never cached. */
  isPublic?: boolean;
}

export function StoredPhoto({
  photoId,
  size,
  label,
  isPublic,
  ...photoProps
}: StoredPhotoProps): ReactNode {
  const [headers] = useState(getAuthorizationHeaders);

  return (
    <Photo
      {...photoProps}
      uri={getPhotoUrl(photoId, size)}
      headers={isPublic ? undefined : headers}
      alt={label}
    />
  );
}
