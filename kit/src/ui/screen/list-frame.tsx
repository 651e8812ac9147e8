import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

/** By default, the web reports only the start and the end of a scroll. */
const SCROLL_EVENT_INTERVAL_MS = 1;

export type RenderFrame = (content: ReactNode) => ReactNode;

/** A context, because FlashList remounts its rows when `renderScrollComponent` changes. */
export const RenderFrameContext = createContext<RenderFrame | undefined>(undefined);

export function FramedScrollView({
  contentContainerStyle,
  children,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const renderFrame = use(RenderFrameContext);
  return (
    <ScrollView scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS} {...scrollViewProps}>
      {renderFrame?.(<View style={contentContainerStyle}>{children}</View>)}
    </ScrollView>
  );
}
