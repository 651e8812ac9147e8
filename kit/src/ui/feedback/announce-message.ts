import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

export function clearAnnouncement(): void {
  // Phones keep nothing of an announcement.
}
