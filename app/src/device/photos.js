import { Asset, requestPermissionsAsync } from 'expo-media-library'

const WRITE_ONLY = true

/** Asks only to add photos, never to read them. Resolves to 'added' or 'refused'. */
export async function addToPhotos(imageUri) {
  const { granted } = await requestPermissionsAsync(WRITE_ONLY)
  if (!granted) return 'refused'
  await Asset.create(imageUri)
  return 'added'
}
