import { useState, type ReactNode } from 'react';
import { getPhotoUrl } from '../data';
import { Photo, Row, Sheet, Touchable } from '../ui';

const THUMBNAIL_SIZE = 76;

/** Thumbnails of public photos. Each opens at full size. */
export function PhotoGallery({ photoIds }: { photoIds: readonly string[] }): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const getLabel = (index: number): string => `Photo ${index + 1} of ${photoIds.length}`;
  if (photoIds.length === 0) return null;

  return (
    <Row wrap>
      {photoIds.map((photoId, index) => (
        <Touchable key={photoId} aria-label={getLabel(index)} onPress={() => setOpenIndex(index)}>
          <Photo uri={getPhotoUrl(photoId, 'thumbnail')} width={THUMBNAIL_SIZE} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <Sheet isOpen title={getLabel(openIndex)} onClose={() => setOpenIndex(null)}>
          <Photo uri={getPhotoUrl(photoIds[openIndex], 'full')} fit="contain" />
        </Sheet>
      )}
    </Row>
  );
}
