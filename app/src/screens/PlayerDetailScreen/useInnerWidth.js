import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { COLUMN_WIDTH, spacing } from '../../theme'

const MARGINS = 2 * (spacing.s + spacing.m)

/** The room inside one of the page's cards. Measuring it instead would cost a second drawing. */
export function useInnerWidth() {
  const { width } = useWindowDimensions()
  const { left, right } = useSafeAreaInsets()
  return Math.min(width, COLUMN_WIDTH) - left - right - MARGINS
}
