import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import {
  CameraPermissionError,
  PHOTO_SOURCES,
  pickPhotos,
  type PhotoSource,
} from '../device/photos';
import { UserFacingError } from '../format';
import {
  Button,
  createThemedStyles,
  Field,
  Icon,
  MIN_TOUCH_SIZE,
  RADII,
  Row,
  Spinner,
  Text,
  Touchable,
  type FieldProps,
} from '../ui';
import { StoredPhoto } from './stored-photo';
import { uploadPhoto } from './upload-photo';

/** Three tiles fit side by side on a 320-point screen. */
const TILE_SIZE = 88;

const SOURCE_BUTTONS = {
  camera: { text: 'Take photo', icon: Camera },
  library: { text: 'Add photo', icon: ImagePlus },
};

function describePickError(error: Error): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof CameraPermissionError) {
    return 'Allow the camera in Settings, or add a photo from your library.';
  }
  return "We couldn't open this photo. Try another one.";
}

interface PhotoTileProps {
  photoId: string;
  label: string;
  isLocked: boolean;
  onRemove: () => void;
}

function PhotoTile({ photoId, label, isLocked, onRemove }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <StoredPhoto photoId={photoId} size="thumbnail" label={label} width={TILE_SIZE} />
      {!isLocked && (
        <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeIcon}>
            <Icon icon={X} size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

interface SourceTileProps {
  source: PhotoSource;
  fieldLabel: string;
  isBusy: boolean;
  onPress: (() => void) | undefined;
}

function SourceTile({ source, fieldLabel, isBusy, onPress }: SourceTileProps): ReactNode {
  const styles = useStyles();
  const { text, icon } = SOURCE_BUTTONS[source];
  return (
    <Touchable
      aria-label={`${text}: ${fieldLabel}`}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.sourceTile}
    >
      {isBusy ? <Spinner label="Uploading" /> : <Icon icon={icon} size={24} color="brand" />}
      <Text size="caption" bold align="center">
        {isBusy ? 'Adding…' : text}
      </Text>
    </Touchable>
  );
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

const useStyles = createThemedStyles((colors) => ({
  sourceTile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: 4,
  },
  removeIcon: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
