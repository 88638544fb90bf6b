import { useNavigation, useRoute } from '@react-navigation/native'
import { SHEETS } from '../navigation/sheets'

const isSheet = (route) => SHEETS.includes(route.name)

/** Where a screen stands. The stack shows whatever is pushed over a sheet as a sheet too. */
export function usePlacement() {
  const route = useRoute()
  const { type, routes } = useNavigation().getState()
  const depth = routes.findIndex(({ key }) => key === route.key)
  const below = routes.slice(0, Math.max(depth, 0))
  return {
    isTab: type === 'tab',
    isSheet: isSheet(route),
    isModal: [...below, route].some(isSheet),
  }
}
