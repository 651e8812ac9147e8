// Replaces expo-notifications. A test sets the operating system's state in `useNotificationSystem`.
import { jest } from '@jest/globals';
import { create } from 'zustand';

export const useNotificationSystem = create(() => ({
  permission: { granted: false, canAskAgain: true },
  /** The user's answer to the next prompt. */
  isPromptAccepted: false,
  lastResponse: null as object | null,
}));

export function tapNotification(data: object) {
  useNotificationSystem.setState({
    lastResponse: { notification: { request: { content: { data } } } },
  });
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const getExpoPushTokenAsync = jest.fn(async () => ({ data: 'ExponentPushToken[device]' }));

export async function getPermissionsAsync() {
  return useNotificationSystem.getState().permission;
}

export const requestPermissionsAsync = jest.fn(() => {
  useNotificationSystem.setState(({ isPromptAccepted }) => ({
    permission: { granted: isPromptAccepted, canAskAgain: false },
  }));
  return getPermissionsAsync();
});

export function useLastNotificationResponse() {
  return useNotificationSystem((state) => state.lastResponse);
}

export function clearLastNotificationResponse() {
  useNotificationSystem.setState({ lastResponse: null });
}
