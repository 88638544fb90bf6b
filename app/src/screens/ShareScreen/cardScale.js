import { CAPTURE_WIDTH, CARD_PIXELS } from '../../device'

const DESIGN_WIDTH = 360

export const CARD_SIZE = {
  width: CAPTURE_WIDTH,
  height: (CAPTURE_WIDTH * CARD_PIXELS.height) / CARD_PIXELS.width,
}

/** The card is designed at 360 × 450, and laid out at whatever size this device captures sharply. */
export const scaled = (length) => (length * CAPTURE_WIDTH) / DESIGN_WIDTH
