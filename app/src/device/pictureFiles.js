import { File, Paths } from 'expo-file-system'

// A picture's `fileUri` is relative, because iOS moves the documents folder when the app is updated.
const fileAt = (fileUri) => new File(Paths.document, fileUri)

export async function writePictureFile(fileUri, imageUri) {
  const file = fileAt(fileUri)
  file.parentDirectory.create({ idempotent: true })
  await new File(imageUri).copy(file)
}

/** Resolves to an address that can be shown or sent, or to null when the file is gone. */
export async function findPictureFile(fileUri) {
  const file = fileAt(fileUri)
  return file.exists ? file.uri : null
}

export async function deletePictureFile(fileUri) {
  const file = fileAt(fileUri)
  if (file.exists) file.delete()
}
