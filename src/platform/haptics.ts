import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playHapticTick(): void {
  if (Platform.OS === 'android') {
    // Unlike impactAsync, this needs no VIBRATE permission.
    void Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press);
  } else {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  }
}
