import { useState, type ReactNode } from 'react';
import { Sheet, Touchable } from '../ui';
import { StoredPhoto, type StoredPhotoProps } from './stored-photo';

/** A photo that opens uncropped at full size. */
export function ZoomablePhoto(props: StoredPhotoProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={`Enlarge ${props.label}`} onPress={() => setIsOpen(true)}>
        <StoredPhoto {...props} />
      </Touchable>
      <Sheet isOpen={isOpen} title={props.label} onClose={() => setIsOpen(false)}>
        <StoredPhoto {...props} size="full" width="100%" fit="contain" />
      </Sheet>
    </>
  );
}
