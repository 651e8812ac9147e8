import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import {
  CameraPermissionError,
  PHOTO_SOURCES,
  pickPhotos,
  type PhotoSource,
} from '../device/photos';
import { UserFacingError } from '../format';
import { Button, Field, Row, type FieldProps } from '../ui';
import { PhotoTile, SourceTile } from './photo-tiles';
import { uploadPhoto } from './upload-photo';

function describePickError(error: Error): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof CameraPermissionError) {
    return 'Allow the camera in Settings, or add a photo from your library.';
  }
  return "We couldn't open this photo. Try another one.";
}

interface PhotoPickerProps extends FieldProps {
  /** Photo ids. */
  value: readonly string[];
  /** At 1, a new photo replaces the current one. */
  maxCount: number;
  onChange: (photoIds: string[]) => void;
  /** Lets a form hold its submission until the uploads finish. */
  onUploadingChange: (isUploading: boolean) => void;
}

/** Picks, resizes and uploads photos. */
export function PhotoPicker({
  value,
  maxCount,
  onChange,
  onUploadingChange,
  error,
  ...fieldProps
}: PhotoPickerProps): ReactNode {
  const retainedIds = maxCount === 1 ? [] : value;
  const upload = useMutation({
    async mutationFn(source: PhotoSource) {
      const photos = await pickPhotos(source, maxCount - retainedIds.length);
      onUploadingChange(true);
      const addedIds: string[] = [];
      // Reported one by one, so that a failure keeps the earlier photos.
      for (const photo of photos) {
        addedIds.push(await uploadPhoto(photo));
        onChange([...retainedIds, ...addedIds]);
      }
    },
    onSettled: () => onUploadingChange(false),
  });

  return (
    <Field {...fieldProps} error={upload.error ? describePickError(upload.error) : error}>
      <Row wrap role="group" aria-label={fieldProps.label}>
        {value.map((photoId, index) => (
          <PhotoTile
            key={photoId}
            photoId={photoId}
            label={`Photo ${index + 1}: ${fieldProps.label}`}
            isLocked={upload.isPending}
            onRemove={() => onChange(value.filter((otherId) => otherId !== photoId))}
          />
        ))}
        {retainedIds.length < maxCount &&
          PHOTO_SOURCES.map((source) => (
            <SourceTile
              key={source}
              source={source}
              fieldLabel={fieldProps.label}
              isReplacing={retainedIds.length < value.length}
              isBusy={upload.isPending && upload.variables === source}
              onPress={upload.isPending ? undefined : () => upload.mutate(source)}
            />
          ))}
      </Row>
      {upload.error instanceof CameraPermissionError && (
        <Row>
          <Button
            label="Open Settings"
            variant="outline"
            size="small"
            onPress={() => void Linking.openSettings()}
          />
        </Row>
      )}
    </Field>
  );
}
