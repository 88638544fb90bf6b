/** Places on every screen but the Games tab. */
export const screenPlaces = {
  // The 5-game chart
  chartBar: 'secondary48',
  chartSelectedBar: 'secondary56',
  chartSelectedBorder: 'onSurface',
  chartGridline: 'outlineVariant',
  chartBaseline: 'outline',
  chartAverageLine: 'onSurfaceVariant',
  chartBracket: 'outline',
  chartPuckBorder: 'background',
  goalAgainstMark: 'tertiary',
  playoffMark: 'primary',

  // Lists and banners
  pressedBackground: 'neutral18',
  updateBannerBackground: 'primaryContainer',
  updateBannerText: 'onPrimaryContainer',

  // The share card
  shareCardBackground: 'surface',
  shareCardBand: 'surfaceVariant',
}
