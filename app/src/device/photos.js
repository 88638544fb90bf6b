import { requireOptionalNativeModule } from 'expo'
import { Platform } from 'react-native'

const WRITE_ONLY = true
const ANDROID_11 = 30

// From Android 11, an app adds its own pictures without asking.
const needsPermission = () => Platform.OS === 'ios' || Platform.Version < ANDROID_11

/** Asks only to add photos, never to read them. Resolves to 'added' or 'refused'. */
export async function addToPhotos(imageUri) {
  // Android's Expo Go lacks the native half, and Metro makes a failed load fatal even if caught.
  if (!requireOptionalNativeModule('ExpoMediaLibraryNext')) return 'refused'
  const { Asset, requestPermissionsAsync } = require('expo-media-library')
  if (needsPermission() && !(await requestPermissionsAsync(WRITE_ONLY)).granted) return 'refused'
  await Asset.create(imageUri)
  return 'added'
}
