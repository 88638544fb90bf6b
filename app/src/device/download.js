export const DOWNLOAD_NAME = 'hockey-shots-card.png'

/** For the web twins alone. */
export function download(imageUri) {
  const link = document.createElement('a')
  link.href = imageUri
  link.download = DOWNLOAD_NAME
  link.click()
}
