import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../inputAdapters';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
};

export const expoHaptics: Haptics = {
  playFeedback(kind) {
    notificationAsync(FEEDBACK_TYPES[kind]).catch(() => {
      // Many tablets have no vibration motor, and the screen shows the same result.
    });
  },
};
