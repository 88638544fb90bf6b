export default function SummaryScreen() {
  return null
}
