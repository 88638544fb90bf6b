import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver read `text` out when it appears. Android and the web have live regions for that. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
    }
  }, [text])
}
