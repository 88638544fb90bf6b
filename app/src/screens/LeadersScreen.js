export default function LeadersScreen() {
  return null
}
