import { useEffect, useState } from 'react'
import { findCardFile } from '../../device'

/** A saved card's picture: its address, null if its file is gone, or undefined while looking. */
export function useCardImage(fileUri) {
  const [found, setFound] = useState(null)

  useEffect(() => {
    let isCurrent = true
    findCardFile(fileUri)
      .catch(() => null)
      .then((imageUri) => isCurrent && setFound({ fileUri, imageUri }))
    return () => {
      isCurrent = false
    }
  }, [fileUri])

  // A recycled row must not show the picture of the card that it held before.
  return found?.fileUri === fileUri ? found.imageUri : undefined
}
