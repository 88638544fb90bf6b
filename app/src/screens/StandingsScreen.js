export default function StandingsScreen() {
  return null
}
