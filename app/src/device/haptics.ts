import * as Haptics from 'expo-haptics';

/** For a changed selection, such as a segment, a star or a like. */
export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

/** For an achievement, such as points, a badge or a finished book. */
export function playSuccessHaptic(): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
