export function usePushNotifications(): void {
  // Expo's push service does not reach browsers, which get live updates and e-mail instead.
}

export function requestPushPermission(): Promise<void> {
  return Promise.resolve();
}
