import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const onPhone = (buzz: () => Promise<void>) => () => {
  if (Platform.OS !== 'web') buzz().catch(() => {});
};

export const feelTap = onPhone(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
export const feelSuccess = onPhone(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
