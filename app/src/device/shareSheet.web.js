import { DOWNLOAD_NAME, download } from './download'

function fileFrom(dataUrl) {
  const bytes = Uint8Array.from(atob(dataUrl.split(',')[1]), (byte) => byte.charCodeAt(0))
  return new File([bytes], DOWNLOAD_NAME, { type: 'image/png' })
}

async function offerShareSheet(files) {
  if (!navigator.canShare?.({ files })) return false
  try {
    await navigator.share({ files })
    return true
  } catch (error) {
    // The fan closing the sheet is no failure.
    return error.name === 'AbortError'
  }
}

/** Resolves to 'offered', or to 'downloaded' in a browser that cannot share a file. */
export async function sendImage(imageUri) {
  if (await offerShareSheet([fileFrom(imageUri)])) return 'offered'
  download(imageUri)
  return 'downloaded'
}
