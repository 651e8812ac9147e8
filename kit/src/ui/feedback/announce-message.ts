import { AccessibilityInfo } from 'react-native';

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
