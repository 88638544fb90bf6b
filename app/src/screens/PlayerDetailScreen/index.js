export default function PlayerDetailScreen() {
  return null
}
