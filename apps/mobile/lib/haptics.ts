import * as Haptics from "expo-haptics";

// A phone with no motor refuses, which is no reason to disturb anyone.
const feel = (type: Haptics.NotificationFeedbackType) => void Haptics.notificationAsync(type).catch(() => undefined);

export const feelSuccess = (): void => feel(Haptics.NotificationFeedbackType.Success);
export const feelRefusal = (): void => feel(Haptics.NotificationFeedbackType.Error);
