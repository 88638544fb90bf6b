import { PixelRatio, Platform } from 'react-native'
import { captureRef, releaseCapture } from 'react-native-view-shot'
import { PICTURE_PIXELS } from './pictureSize'

/** Laid out this wide, a picture covers exactly its pixels, so the capture is never stretched. */
export const CAPTURE_WIDTH = PICTURE_PIXELS.width / PixelRatio.get()

// view-shot takes the image's size in points on iOS, and in pixels on Android.
const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1

let lastCapture = null

/**
 * Hands `deliver` the address of a PNG of `view`. The file stays until the next capture, because
 * Android's share sheet can close before the chosen app has read it.
 */
export async function withCapture(view, deliver) {
  const location = await captureRef(view, {
    format: 'png',
    width: PICTURE_PIXELS.width / pixelsPerUnit,
    height: PICTURE_PIXELS.height / pixelsPerUnit,
  })
  if (lastCapture) releaseCapture(lastCapture)
  lastCapture = location
  // iOS answers with a bare path, and releases only that.
  return deliver(location.startsWith('file://') ? location : `file://${location}`)
}
