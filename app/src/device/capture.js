import { PixelRatio, Platform } from 'react-native'
import { captureRef, releaseCapture } from 'react-native-view-shot'
import { CARD_PIXELS } from './cardSize'

/** Laid out this wide, a card covers exactly its pixels, so the capture is never stretched. */
export const CAPTURE_WIDTH = CARD_PIXELS.width / PixelRatio.get()

// view-shot takes the image's size in points on iOS, and in pixels on Android.
const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1

/** Hands `deliver` the address of a PNG of `view`, which is deleted once it has finished. */
export async function withCapture(view, deliver) {
  const location = await captureRef(view, {
    format: 'png',
    width: CARD_PIXELS.width / pixelsPerUnit,
    height: CARD_PIXELS.height / pixelsPerUnit,
  })
  try {
    // iOS answers with a bare path, and releases only that.
    return await deliver(location.startsWith('file://') ? location : `file://${location}`)
  } finally {
    releaseCapture(location)
  }
}
