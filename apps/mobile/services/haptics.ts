import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects these calls, which changes nothing for the person.

export function feelSelection(): void {
  selectionAsync().catch(() => {});
}

export function feelOutcome(outcome: 'success' | 'error'): void {
  const { Success, Error } = NotificationFeedbackType;
  notificationAsync(outcome === 'success' ? Success : Error).catch(() => {});
}
