// A phone's screen reader goes by where rows are on the screen, so any view will do.
export { View as RowCell } from 'react-native'
