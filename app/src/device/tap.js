import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'

/**
 * One firm tap. Android's own haptics need no permission, unlike its vibrator, and every version
 * has this one, whereas `Confirm` fails before Android 11.
 */
export const tapOnce = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Long_Press)
    : impactAsync(ImpactFeedbackStyle.Heavy)
