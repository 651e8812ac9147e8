import { Image } from 'expo-image';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Salad from 'lucide-react-native/icons/salad';
import Soup from 'lucide-react-native/icons/soup';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Text } from '../text';
import { createThemedStyles, HeadingFontContext, RADII, useColors } from '../theme';

const ILLUSTRATIONS = [
  { Glyph: CookingPot, color: 'brand', fill: 'brandFill' },
  { Glyph: Salad, color: 'good', fill: 'goodFill' },
  { Glyph: Soup, color: 'caution', fill: 'cautionFill' },
] as const;

interface ImageProps {
  uri: string | undefined;
  headers?: Record<string, string>;
  /** Omit it where the text beside the photo already names the subject. */
  alt?: string;
  fit?: 'cover' | 'contain';
}

function ImageWithFallback({
  uri,
  headers,
  alt = '',
  fit = 'cover',
  fallback,
}: ImageProps & { fallback: ReactNode }): ReactNode {
  const [failedUri, setFailedUri] = useState<string>();
  if (uri === undefined || uri === failedUri) return fallback;
  return (
    <Image
      source={{ uri, headers }}
      recyclingKey={uri}
      // A photo that needs credentials must not outlive the session on disk.
      cachePolicy={headers ? 'none' : 'memory-disk'}
      accessible={alt !== ''}
      accessibilityLabel={alt}
      contentFit={fit}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

function PlateIllustration({ seed }: { seed: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const hash = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { Glyph, color, fill } = ILLUSTRATIONS[hash % ILLUSTRATIONS.length] ?? ILLUSTRATIONS[0];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.centered, { backgroundColor: colors[fill] }]}
    >
      <View style={[styles.plate, styles.centered]}>
        <View style={[styles.plateWell, styles.centered, { borderColor: colors[fill] }]}>
          <Glyph size="56%" strokeWidth={1.4} color={colors[color]} />
        </View>
      </View>
    </View>
  );
}

export interface PhotoProps extends ImageProps {
  /** Selects the illustration that replaces a missing photo. Pass the subject's name or id. */
  seed?: string;
  width?: DimensionValue;
  /** Overrides `aspectRatio`. */
  height?: DimensionValue;
  aspectRatio?: number;
  isRounded?: boolean;
}

export function Photo({
  seed = '',
  width = '100%',
  height,
  aspectRatio = 1,
  isRounded = true,
  ...imageProps
}: PhotoProps): ReactNode {
  const styles = useStyles();
  const dimensions = height === undefined ? { width, aspectRatio } : { width, height };
  return (
    <View style={[styles.photo, dimensions, isRounded && styles.rounded]}>
      <ImageWithFallback {...imageProps} fallback={<PlateIllustration seed={seed} />} />
    </View>
  );
}

export interface AvatarProps {
  uri?: string;
  name: string;
  size?: number;
  /** Separates the avatar from a photo that it overlaps. */
  hasRing?: boolean;
}

export function Avatar({ uri, name, size = 44, hasRing }: AvatarProps): ReactNode {
  const styles = useStyles();
  const [initial = ''] = name.trim().toUpperCase();
  const initialStyle = {
    fontFamily: use(HeadingFontContext),
    fontSize: size * 0.42,
    lineHeight: size * 0.6,
  };
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        styles.centered,
        hasRing && styles.ring,
        { width: size, height: size },
      ]}
    >
      <ImageWithFallback
        uri={uri}
        fallback={
          <Text allowFontScaling={false} style={initialStyle}>
            {initial}
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  photo: { overflow: 'hidden', backgroundColor: colors.sunken },
  rounded: { borderRadius: RADII.control },
  plate: {
    height: '72%',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  plateWell: { width: '80%', height: '80%', borderWidth: 2, borderRadius: RADII.pill },
  avatar: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.brandFill },
  ring: { borderWidth: 3, borderColor: colors.surface },
}));
