export default function LineupScreen() {
  return null
}
