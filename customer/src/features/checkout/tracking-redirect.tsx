import { requestPushPermission } from '@chef-hire/kit/device/push';
import { Screen, Spinner } from '@chef-hire/kit/ui';
import { useFocusEffect, useNavigation, useRoute } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type ReactNode } from 'react';
import { clearPaidDraft } from './paid-drafts';

const paidRouteKeys = new Set<string>();

/** True on a cart or a booking form that a browser's Back has restored after its payment. */
export function useIsPaidRoute(): boolean {
  return paidRouteKeys.has(useRoute().key);
}

/** Replaces the history with Orders and Tracking, so that Back never returns to a paid cart or form. */
export function TrackingRedirect({ id }: { id: string }): ReactNode {
  const signedInStack = useNavigation();
  const rootStack = useNavigation('/');

  useFocusEffect(
    useCallback(() => {
      for (const { key } of signedInStack.getState()?.routes ?? []) paidRouteKeys.add(key);
      const routes = [
        { name: '(tabs)', state: { routes: [{ name: 'orders' }] } },
        { name: 'orders/[id]/index', params: { id } },
      ];
      rootStack.dispatch(
        CommonActions.reset({ routes: [{ name: '(signed-in)', state: { routes } }] }),
      );
      clearPaidDraft(id);
      void requestPushPermission();
    }, [id, signedInStack, rootStack]),
  );

  return (
    <Screen title="Checkout">
      <Spinner label="Opening tracking" />
    </Screen>
  );
}
