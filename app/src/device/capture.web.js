import html2canvas from 'html2canvas'
import { PICTURE_PIXELS } from './pictureSize'

const SCALE = 3
const UNFRAMED = { transform: 'none', top: 0, left: 0 }

export const CAPTURE_WIDTH = PICTURE_PIXELS.width / SCALE

/** html2canvas knows no `text-overflow`, and would cut a long name in the middle of a letter. */
function writeEllipses(view) {
  for (const element of view.querySelectorAll('*')) {
    if (getComputedStyle(element).textOverflow !== 'ellipsis') continue
    const letters = [...element.textContent]
    while (element.scrollWidth > element.clientWidth && letters.pop()) {
      element.textContent = `${letters.join('').trimEnd()}…`
    }
  }
}

/** Hands `deliver` a PNG data URL. view-shot would draw at screen scale and stretch the result. */
export async function withCapture(view, deliver) {
  const canvas = await html2canvas(view, {
    scale: SCALE,
    width: CAPTURE_WIDTH,
    height: PICTURE_PIXELS.height / SCALE,
    logging: false,
    // The preview's frame scales and centres the picture. The capture needs it whole, on whole pixels.
    onclone: (_page, picture) => {
      Object.assign(picture.parentElement.style, UNFRAMED)
      writeEllipses(picture)
    },
  })
  return deliver(canvas.toDataURL('image/png'))
}
