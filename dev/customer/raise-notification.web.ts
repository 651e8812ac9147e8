import { getNoticePath } from '@chef-hire/core/notifications/notice-path';
import type { NoticeData } from '@chef-hire/core/notifications/schemas';
import { showToast } from '@chef-hire/kit/ui';
import { router } from 'expo-router';

export function raiseNotification(title: string, body: string, data: NoticeData): void {
  showToast(body, {
    title,
    action: { label: 'Open', onPress: () => router.navigate(getNoticePath(data)) },
  });
}
