export default function PlayersScreen() {
  return null
}
