import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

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
    <ScrollView {...scrollViewProps}>
      {renderFrame?.(<View style={contentContainerStyle}>{children}</View>)}
    </ScrollView>
  );
}
