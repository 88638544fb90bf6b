import { useDeferredValue } from 'react'
import { View } from 'react-native'

/** Unless it is urgent, a new cell only holds its room at first, so that a tap need not wait. */
export function DrawnSoon({ isUrgent, height, children }) {
  const isDrawn = useDeferredValue(true, isUrgent)
  return isDrawn ? children : <View style={{ height }} />
}
