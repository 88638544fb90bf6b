import { download } from './download'

/** A browser cannot reach the photo library, so the picture is downloaded instead. */
export async function addToPhotos(imageUri) {
  download(imageUri)
  return 'downloaded'
}
