import { CAPTURE_WIDTH, PICTURE_PIXELS } from '../../device'

const DESIGN_WIDTH = 360

export const PICTURE_SIZE = {
  width: CAPTURE_WIDTH,
  height: (CAPTURE_WIDTH * PICTURE_PIXELS.height) / PICTURE_PIXELS.width,
}

/** The picture is designed at 360 × 450, and laid out at whatever size this device captures sharply. */
export const scaled = (length) => (length * CAPTURE_WIDTH) / DESIGN_WIDTH
