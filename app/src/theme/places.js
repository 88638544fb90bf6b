/** The third layer, and the only one that components use: a role or tone for each place. */
export const places = {
  // Everywhere
  screenFill: 'background',
  cardBackground: 'surface',
  chipBackground: 'surfaceVariant',
  text: 'onSurface',
  mutedText: 'muted',
  link: 'primary',
  divider: 'outlineVariant',
  unknownTeam: 'outline',
  unknownTeamBadge: 'slate34',
  chosenPillBackground: 'primaryContainer',
  chosenPillText: 'onPrimaryContainer',
  liveText: 'accent',
  goalMark: 'accent',

  // Header, tab bar and notices
  topBarFill: 'surfaceVariant',
  topBarInk: 'onSurface',
  tabsFill: 'surfaceVariant',
  tabBarActive: 'primary',
  tabBarInactive: 'muted',
  noticeBackground: 'primaryContainer',
  noticeText: 'onPrimaryContainer',
  sourceLabelText: 'tertiary',

  // Heat
  heatingUpBorder: 'heatLow',
  hotBorder: 'heatMedium',
  onFireBorder: 'heatHigh',
  heatingUpGlow: 'heatLow',
  hotGlow: 'orange56',
  onFireGlow: 'red56',
  textOnHeat: 'onSurfaceVariant',

  // The live card
  stickyHeadBackground: 'neutral18',
  pressedCardBackground: 'neutral13',
  powerPlayBackground: 'primary',
  powerPlayText: 'onPrimary',
  emptyNetBackground: 'tertiary',
  emptyNetText: 'onTertiary',
  staleText: 'tertiary',
  meterStep: 'primary',
  meterTrack: 'outlineVariant',
  timelinePlayed: 'slate40',
  timelineAhead: 'neutral24',
  shotMark: 'onSurface',
  missMark: 'onSurfaceVariant',
  statusTagBackground: 'tertiary',
  statusTagText: 'onTertiary',
  goalBannerBackground: 'accent14',
  goalBannerText: 'accent',
  shotFlash: 'onSurface',
  hatTrickBackground: 'accent',
  hatTrickText: 'inkOnAccent',
  eliteTier: 'accent',
  solidTier: 'primary',
  shakyTier: 'onSurfaceVariant',
  strugglingTier: 'tertiary',

  // Followed players and their targets
  followStar: 'primary',
  targetChasing: 'primary',
  targetReached: 'accent',
  targetOpenPip: 'outline',
  targetBackground: 'background',
  chosenTargetBackground: 'primaryContainer',

  // The 5-game chart
  chartShortBar: 'secondary35',
  chartTargetLine: 'primary',
  chartBar: 'secondary56',
  chartSelectedBorder: 'onSurface',
  chartGridline: 'outlineVariant',
  chartBaseline: 'outline',
  chartAverageLine: 'onSurfaceVariant',
  chartBracket: 'outline',
  chartPuckBorder: 'background',
  goalAgainstMark: 'tertiary',
  playoffMark: 'primary',

  // The rink
  rinkIce: 'neutral13',
  rinkBoards: 'outline',
  rinkCircle: 'slate30',
  rinkCrease: 'secondary32',
  rinkRedLine: 'slate40',
  rinkBlueLine: 'secondary42',
  rinkGoalRim: 'neutral98',
  rinkPickedRing: 'onSurface',

  // Lists and banners
  pressedBackground: 'neutral18',
  updateBannerBackground: 'primaryContainer',
  updateBannerText: 'onPrimaryContainer',

  // Match my TV
  stopwatchFill: 'primary',
  stopwatchInk: 'onPrimary',

  // The share card
  pictureBackground: 'surface',
  pictureBand: 'surfaceVariant',
}
