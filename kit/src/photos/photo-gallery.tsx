import type { ReactNode } from 'react';
import { Row } from '../ui';
import { ZoomablePhoto } from './zoomable-photo';

const THUMBNAIL_SIZE = 76;

interface PhotoGalleryProps {
  photoIds: readonly string[];
  isPublic?: boolean;
}

export function PhotoGallery({ photoIds, isPublic = true }: PhotoGalleryProps): ReactNode {
  if (photoIds.length === 0) return null;

  return (
    <Row wrap>
      {photoIds.map((photoId, index) => (
        <ZoomablePhoto
          key={photoId}
          photoId={photoId}
          label={`Photo ${index + 1} of ${photoIds.length}`}
          isPublic={isPublic}
          size="thumbnail"
          width={THUMBNAIL_SIZE}
        />
      ))}
    </Row>
  );
}
