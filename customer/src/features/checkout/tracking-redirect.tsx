import { requestPushPermission } from '@chef-hire/kit/device/push';
import { Screen, Spinner } from '@chef-hire/kit/ui';
import { useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, type ReactNode } from 'react';
import { clearPaidDraft } from './paid-drafts';

/** Replaces the history with Orders and Tracking, so that Back never returns to a paid cart or form. */
export function TrackingRedirect({ id }: { id: string }): ReactNode {
  const rootStack = useNavigation('/');

  useFocusEffect(
    useCallback(() => {
      const routes = [
        { name: '(tabs)', state: { routes: [{ name: 'orders' }] } },
        { name: 'orders/[id]/index', params: { id } },
      ];
      rootStack.dispatch(
        CommonActions.reset({ routes: [{ name: '(signed-in)', state: { routes } }] }),
      );
      clearPaidDraft(id);
      void requestPushPermission();
    }, [id, rootStack]),
  );

  return (
    <Screen title="Checkout">
      <Spinner label="Opening tracking" />
    </Screen>
  );
}
