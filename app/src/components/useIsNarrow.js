import { useWindowDimensions } from 'react-native'

const ROOMY_WIDTH = 360

/** On a small phone, or in large text, the header has room only for short wording. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions()
  return width < ROOMY_WIDTH * fontScale
}
