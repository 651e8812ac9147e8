import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PhotoSource } from '../device/photos';
import { createThemedStyles, Icon, MIN_TOUCH_SIZE, RADII, Spinner, Text, Touchable } from '../ui';
import { StoredPhoto } from './stored-photo';

/** Three tiles fit side by side on a 320-point screen. */
const TILE_SIZE = 88;

const SOURCE_BUTTONS = {
  camera: { addText: 'Take photo', replaceText: 'Retake', icon: Camera },
  library: { addText: 'Add photo', replaceText: 'Replace', icon: ImagePlus },
};

interface PhotoTileProps {
  photoId: string;
  label: string;
  isLocked: boolean;
  onRemove: () => void;
}

export function PhotoTile({ photoId, label, isLocked, onRemove }: PhotoTileProps): ReactNode {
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
  /** The chosen photo takes the place of the field's only one. */
  isReplacing: boolean;
  isBusy: boolean;
  onPress: (() => void) | undefined;
}

export function SourceTile({
  source,
  fieldLabel,
  isReplacing,
  isBusy,
  onPress,
}: SourceTileProps): ReactNode {
  const styles = useStyles();
  const { addText, replaceText, icon } = SOURCE_BUTTONS[source];
  const text = isReplacing ? replaceText : addText;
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
