import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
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
  /** A photo or map that reaches the edges, above the content. It makes the header float. */
  hero?: ReactNode;
  /** The main action, in a bar above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export interface ScreenProps extends ScreenHeaderProps, BodyProps {
  width?: 'narrow' | 'wide';
  /** Pass false when the content is a List, which scrolls and pads itself. */
  isScrollable?: boolean;
}

/** Screen wraps `footer` in this bar. A bar that decides its own visibility renders it directly. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return children ? <View style={styles.actionBar}>{children}</View> : null;
}

function ScrollingBody({ hero, footer, onRefresh, children }: BodyProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView footerHeight={footerHeight} refreshControl={refreshControl}>
        {hero}
        <View style={[styles.content, Boolean(hero) && styles.contentUnderHero]}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        <ActionBar>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ hero, footer, children }: BodyProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView style={styles.fill}>
      {hero}
      <View style={styles.fill}>{children}</View>
      <ActionBar>{footer}</ActionBar>
    </KeyboardAvoidingView>
  );
}

/** The root of every screen. It owns the safe area, the header, scrolling and the keyboard. */
export function Screen({
  width = 'narrow',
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
      <View style={[styles.column, { maxWidth: MAX_WIDTHS[width] }]}>
        <ScreenHeader header={header} {...headerProps} />
        <Body hero={hero} footer={footer} onRefresh={onRefresh}>
          {children}
        </Body>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: 24,
  },
  contentUnderHero: { paddingTop: SCREEN_PADDING },
  actionBar: {
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
