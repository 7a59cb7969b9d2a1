import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { joinSentences } from '../utils/text';
import { hasOpenSheet } from './openSheets';

const VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

export interface ToastContent {
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export type ToastKind = 'success' | 'info' | 'error' | 'offline';

function showToast(kind: ToastKind, content: ToastContent): void {
  // A failed form stays open, and a toast at the bottom would cover its button.
  const isOverForm = (kind === 'error' || kind === 'offline') && hasOpenSheet();
  Toast.show({
    type: 'message',
    // The library moves a toast above the keyboard only on iOS.
    position: isOverForm || Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: content.action || content.detail ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
    props: { kind, ...content },
  });
  AccessibilityInfo.announceForAccessibility(
    joinSentences(
      content.title,
      content.detail,
      content.action && `${content.action.label} is available`,
    ),
  );
}

export function playSuccessHaptics(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export function showSuccessToast(content: ToastContent): void {
  playSuccessHaptics();
  showToast('success', content);
}

export function showInfoToast(content: ToastContent): void {
  showToast('info', content);
}

export function showErrorToast({
  isOffline,
  ...content
}: ToastContent & { isOffline?: boolean }): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  showToast(isOffline ? 'offline' : 'error', content);
}

export function hideToast(): void {
  Toast.hide();
}
