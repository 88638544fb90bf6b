// Keeps the pictures' files and their list in step: no file is ever left without its entry.
import { getRandomBytes } from 'expo-crypto'
import { v4 as uuid } from 'uuid'
import { deletePictureFile, writePictureFile } from '../../device/pictureFiles'
import { pictures } from './PicturesSlice'

/** `subject` is what Settings calls it by. Rejects when either file or entry cannot be written. */
export const savePicture = (subject, imageUri) => async (dispatch) => {
  const id = uuid({ random: getRandomBytes(16) })
  const fileUri = `share-cards/${id}.png`
  try {
    await writePictureFile(fileUri, imageUri)
    await dispatch(pictures.put({ ...subject, id, createdAt: new Date().toISOString(), fileUri }))
  } catch (error) {
    await deletePictureFile(fileUri)
    throw error
  }
}

export const deletePicture = (picture) => async (dispatch) => {
  await deletePictureFile(picture.fileUri)
  await dispatch(pictures.remove([picture.id]))
}
