import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  role: 'alert' | 'status';
  message: string | undefined;
}

/** Browsers announce the content because of `role`. iOS and Android announce `message`. */
export function LiveRegion({ message, ...viewProps }: LiveRegionProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View {...viewProps} />;
}
