import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons'
import { memo } from 'react'
import { colors } from '../theme'

/** A decorative glyph. Whatever it means must also be in a label nearby. */
export const Icon = memo(function Icon({ name, size = 16, color = colors.text, ...props }) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden {...props} />
})
