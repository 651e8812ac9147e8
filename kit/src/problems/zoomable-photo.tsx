import { useState, type ComponentProps, type ReactNode } from 'react';
import { PrivatePhoto } from '../photos';
import { Sheet, Touchable } from '../ui';

/** A PrivatePhoto that opens uncropped at full size. */
export function ZoomablePhoto(props: ComponentProps<typeof PrivatePhoto>): ReactNode {
  const { photoId, label } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`Enlarge ${label}`} onPress={() => setIsOpen(true)}>
        <PrivatePhoto {...props} />
      </Touchable>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <PrivatePhoto photoId={photoId} label={label} size="full" fit="contain" />
      </Sheet>
    </>
  );
}
