export const PICTURE_PIXELS = { width: 1080, height: 1350 }
