import html2canvas from 'html2canvas'
import { CARD_PIXELS } from './cardSize'

const SCALE = 3

export const CAPTURE_WIDTH = CARD_PIXELS.width / SCALE

/** Resolves to a PNG data URL. view-shot would draw at screen scale and stretch the result. */
export async function captureCard(view) {
  const canvas = await html2canvas(view, {
    scale: SCALE,
    width: CAPTURE_WIDTH,
    height: CARD_PIXELS.height / SCALE,
    logging: false,
    // The preview's frame shrinks the card to fit the screen, which the picture must not inherit.
    onclone: (_page, card) => card.parentElement.style.setProperty('transform', 'none'),
  })
  return canvas.toDataURL('image/png')
}
