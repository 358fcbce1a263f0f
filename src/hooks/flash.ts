import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { messageOf } from '@/data/ApiError';

export function flashDone(message: string): void {
  showMessage({ duration: 2500, message, type: 'success' });
  AccessibilityInfo.announceForAccessibility(message);
}

export function flashProblem(message: string): void {
  showMessage({ duration: 6000, message, type: 'danger' });
  AccessibilityInfo.announceForAccessibility(message);
}

export function flashFailure(error: unknown): void {
  flashProblem(messageOf(error));
}
