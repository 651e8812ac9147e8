import type { PhotoSize } from '@chef-hire/core/photos/photo-path';
import { getPhotoUrl } from '@chef-hire/kit/data';
import { Photo, Row, Stack } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

interface PhotoStripProps {
  chefId: string;
  photoIds: string[];
  size: PhotoSize;
  height: number;
}

/** Photos side by side. Without any, it shows the chef's illustration. */
export function PhotoStrip({ chefId, photoIds, size, height }: PhotoStripProps): ReactNode {
  const tilePhotoIds = photoIds.length > 0 ? photoIds : [null];
  return (
    <Row gap={2}>
      {tilePhotoIds.map((photoId, index) => (
        <Stack key={index} grow>
          <Photo uri={getPhotoUrl(photoId, size)} seed={chefId} height={height} isRounded={false} />
        </Stack>
      ))}
    </Row>
  );
}
