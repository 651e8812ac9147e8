import { ANDROID_CHANNEL_ID, type NoticeData } from '@chef-hire/core/notifications/schemas';
import { getPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';

/** The app handles a tap on a local notification exactly as it does one on a remote push. */
export async function raiseNotification(
  title: string,
  body: string,
  data: NoticeData,
): Promise<void> {
  const { granted } = await getPermissionsAsync();
  if (!granted) return;
  await scheduleNotificationAsync({
    content: { title, body, data },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}
