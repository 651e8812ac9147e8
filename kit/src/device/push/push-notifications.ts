import { HOUR_MS } from '@chef-hire/core/common/durations';
import { getNoticePath } from '@chef-hire/core/notifications/notice-path';
import {
  ANDROID_CHANNEL_ID,
  noticeDataSchema,
  type AppName,
} from '@chef-hire/core/notifications/schemas';
import { useQuery } from '@tanstack/react-query';
import * as Notifications from 'expo-notifications';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { fetchClient, queryClient } from '../../data';

const REGISTRATION_QUERY_KEY = ['push-registration'];

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android shows its permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Orders, bookings and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Returns false without permission. Throws in a build that has no EAS project id, and in Expo Go on Android. */
async function registerDevice(app: AppName): Promise<boolean> {
  await createAndroidChannel();
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return false;

  const { data: token } = await Notifications.getExpoPushTokenAsync();
  await fetchClient.PUT('/api/me/push-token', { body: { app, token } });
  return true;
}

/** The last response also covers the tap that started the app. */
function useNotificationTaps(app: AppName): void {
  const response = Notifications.useLastNotificationResponse();
  // The partner tool's first route redirects to a tab, which would replace the tapped screen.
  const isRedirecting = usePathname() === '/' && app === 'partner';
  useEffect(() => {
    if (!response || isRedirecting) return;
    Notifications.clearLastNotificationResponse();
    const { data } = noticeDataSchema.safeParse(response.notification.request.content.data);
    router.navigate(getNoticePath(data));
  }, [response, isRedirecting]);
}

/** Registers the device if it has permission, and opens the screen of a tapped notification. It never prompts. */
export function usePushNotifications(app: AppName): void {
  useNotificationTaps(app);
  // A query repeats on reconnect and on foreground, which catches a permission granted in Settings.
  // Its failure is not shown, because open screens still update over the socket.
  useQuery({
    queryKey: REGISTRATION_QUERY_KEY,
    queryFn: () => registerDevice(app),
    staleTime: ({ state }) => (state.data ? HOUR_MS : 0),
  });
}

/** Shows the system prompt if it is still available, then registers the device. */
export async function requestPushPermission(): Promise<void> {
  await createAndroidChannel();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return;

  await Notifications.requestPermissionsAsync();
  await queryClient.invalidateQueries({ queryKey: REGISTRATION_QUERY_KEY });
}
