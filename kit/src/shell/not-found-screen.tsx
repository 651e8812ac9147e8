import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '../ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Page not found">
      <EmptyState
        icon={SearchX}
        title="This page isn't on the menu"
        message="The link may be old or mistyped."
        action={{ label: 'Go to the start', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
