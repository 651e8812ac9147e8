import { router, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button';
import { Row, Stack } from '../layout';
import { Heading, Text } from '../text';
import { createThemedStyles, HEADER_HEIGHT, SCREEN_PADDING } from '../theme';

/** The title is large already, does not scroll away, and shares its row with an action. */
const MAX_TITLE_FONT_SCALE = 1.5;

/** Opens `fallbackHref` when there is no history, as after a deep link or a reload. */
export function navigateBack(fallbackHref: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}

export interface ScreenHeaderProps {
  /** Also the document title on the web. */
  title: string;
  subtitle?: string;
  /**
   * back: Back and the title. large: a tab's title. floating: Back over content that reaches the top
   * edge. With floating or none, the content supplies the level 1 Heading.
   */
  header?: 'back' | 'large' | 'floating' | 'none';
  headerAction?: ReactNode;
  /** Where Back leads when there is no history. */
  backHref?: Href;
}

export function ScreenHeader({
  title,
  subtitle,
  header,
  headerAction,
  backHref,
  style,
}: ScreenHeaderProps & { style: ViewStyle }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backProps = { icon: ArrowLeft, label: 'Back', onPress: () => navigateBack(backHref) };

  if (header === 'none') return null;
  if (header === 'floating') {
    return (
      <>
        <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
        <Row
          justify="space-between"
          style={[style, styles.header, styles.floating, { top: insets.top }]}
        >
          <IconButton variant="outline" {...backProps} />
          <Row>{headerAction}</Row>
        </Row>
      </>
    );
  }

  const hasBackButton = header === 'back';
  return (
    <Row gap={4} style={[style, styles.header, hasBackButton && styles.withBackButton]}>
      {hasBackButton && <IconButton {...backProps} />}
      <Stack gap={0} grow>
        <Heading
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          level={1}
          size={hasBackButton ? 'medium' : 'large'}
          numberOfLines={2}
        >
          {title}
        </Heading>
        {subtitle ? (
          <Text size="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {headerAction}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 12,
    paddingBottom: 4,
  },
  withBackButton: { paddingStart: 4 },
  floating: { position: 'absolute', zIndex: 1, pointerEvents: 'box-none' },
  // Keeps the status bar legible over a photo, a map or scrolled text.
  statusBarBackdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    opacity: 0.85,
    backgroundColor: colors.background,
  },
}));
