import { shareAsync } from 'expo-sharing'

/** Resolves to 'offered' once the sheet closes. The system does not say whether it was sent. */
export async function sendImage(imageUri) {
  await shareAsync(imageUri, { mimeType: 'image/png', UTI: 'public.png' })
  return 'offered'
}
