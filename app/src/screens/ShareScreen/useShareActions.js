import { useRef, useState } from 'react'
import { useDispatch } from 'react-redux'
import { addToPhotos, sendImage, withCapture } from '../../device'
import { savePicture } from '../../redux/own/savePicture'

/**
 * Saves or sends the view behind `pictureRef` as it stands. `busyWith` is 'save' or 'send' meanwhile,
 * and afterwards `outcome` names one of the `share.outcome` messages, if there is anything to say.
 */
export function useShareActions(subject) {
  const dispatch = useDispatch()
  const pictureRef = useRef(null)
  const [busyWith, setBusyWith] = useState(null)
  const [outcome, setOutcome] = useState(null)

  async function withPicture(action, deliver) {
    setOutcome(null)
    setBusyWith(action)
    try {
      setOutcome(await withCapture(pictureRef.current, deliver))
    } catch {
      setOutcome(`${action}Failed`)
    } finally {
      setBusyWith(null)
    }
  }

  // The app keeps its own copy first, so a refused permission loses nothing.
  const save = () =>
    withPicture('save', async (imageUri) => {
      await dispatch(savePicture(subject, imageUri))
      return addToPhotos(imageUri).catch(() => 'photosFailed')
    })

  const send = () =>
    withPicture('send', async (imageUri) =>
      (await sendImage(imageUri)) === 'downloaded' ? 'sentAsDownload' : null,
    )

  return { pictureRef, busyWith, outcome, save, send, clearOutcome: () => setOutcome(null) }
}
