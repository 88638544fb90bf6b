export default function PreviewScreen() {
  return null
}
