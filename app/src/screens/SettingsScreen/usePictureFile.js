import { useEffect, useState } from 'react'
import { findPictureFile } from '../../device'

/** A saved picture: its address, null if its file is gone, or undefined while looking. */
export function usePictureFile(fileUri) {
  const [found, setFound] = useState(null)

  useEffect(() => {
    let isCurrent = true
    findPictureFile(fileUri)
      .catch(() => null)
      .then((imageUri) => isCurrent && setFound({ fileUri, imageUri }))
    return () => {
      isCurrent = false
    }
  }, [fileUri])

  // A recycled row must not show the picture that it held before.
  return found?.fileUri === fileUri ? found.imageUri : undefined
}
