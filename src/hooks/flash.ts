import type { MessageType } from 'react-native-flash-message';

import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { messageOf } from '@/data/ApiError';

function flasher(type: MessageType, duration: number): (message: string) => void {
  return (message) => {
    showMessage({ duration, message, type });
    AccessibilityInfo.announceForAccessibility(message);
  };
}

export const flashDone = flasher('success', 2500);
export const flashNews = flasher('info', 3500);
export const flashProblem = flasher('danger', 6000);

export function flashFailure(error: unknown): void {
  flashProblem(messageOf(error));
}
