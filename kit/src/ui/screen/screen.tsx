import { useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '../../device/keyboard';
import { createThemedStyles, MAX_WIDTHS, SCREEN_PADDING } from '../theme';
import { DocumentTitle } from './document-title';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

interface BodyProps {
  width?: 'narrow' | 'wide';
  /** A photo or map that reaches the edges, above the content. It makes the header float. */
  hero?: ReactNode;
  /** The main action, in a bar above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export interface ScreenProps extends ScreenHeaderProps, BodyProps {
  /** Pass false when the content is a List, which scrolls and pads itself. */
  isScrollable?: boolean;
}

/** Screen wraps `footer` in this bar. A bar that decides its own visibility renders it directly. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (!children) return null;

  return (
    <View style={styles.actionBar}>
      <View style={[getColumnStyle('narrow'), styles.actions]}>{children}</View>
    </View>
  );
}

function getColumnStyle(width: BodyProps['width'] = 'narrow'): ViewStyle {
  return { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTHS[width] };
}

/** The scroll view is wider than its column, so that a mouse wheel also works over the margins. */
function ScrollingBody({ width, hero, footer, onRefresh, children }: BodyProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView footerHeight={footerHeight} refreshControl={refreshControl}>
        <View style={getColumnStyle(width)}>{hero}</View>
        <View
          style={[getColumnStyle(width), styles.content, Boolean(hero) && styles.contentUnderHero]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        style={getColumnStyle(width)}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ width, hero, footer, children }: BodyProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView style={[getColumnStyle(width), styles.fill]}>
      {hero}
      <View style={styles.fill}>{children}</View>
      <ActionBar>{footer}</ActionBar>
    </KeyboardAvoidingView>
  );
}

/** The root of every screen. It owns the safe area, the header, scrolling and the keyboard. */
export function Screen({
  width,
  isScrollable = true,
  hero,
  footer,
  onRefresh,
  children,
  header = hero ? 'floating' : 'back',
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: header === 'floating' ? 0 : insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const Body = isScrollable ? ScrollingBody : FixedBody;

  return (
    <View role="main" style={[styles.screen, safeAreaPadding]}>
      <DocumentTitle title={headerProps.title} />
      <ScreenHeader header={header} style={getColumnStyle(width)} {...headerProps} />
      <Body width={width} hero={hero} footer={footer} onRefresh={onRefresh}>
        {children}
      </Body>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 24,
  },
  contentUnderHero: { paddingTop: SCREEN_PADDING },
  actions: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
  actionBar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
