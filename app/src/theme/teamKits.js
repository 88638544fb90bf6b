import { colors } from './colors'

const WHITE = '#FFFFFF'
const BLACK = '#111111'

/** Each club's sweater and lettering. The navies are lifted, or they would sink into the page. */
const KITS = {
  ANA: ['#F47A38', BLACK],
  ARI: ['#8C2633', '#E2D6B5'],
  BOS: ['#FFB81C', BLACK],
  BUF: ['#1443A0', '#FFB81C'],
  CAR: ['#CE1126', WHITE],
  CBJ: ['#16437E', WHITE],
  CGY: ['#BA0019', '#FFDB70'],
  CHI: ['#CF0A2C', WHITE],
  COL: ['#822B47', '#CFE6FA'],
  DAL: ['#00744F', WHITE],
  DET: ['#CE1126', WHITE],
  EDM: ['#FF5A14', '#041E42'],
  FLA: ['#B50F2A', '#F5E3BD'],
  LAK: ['#A2AAAD', BLACK],
  MIN: ['#1B5C43', '#EFE3C8'],
  MTL: ['#AF1E2D', WHITE],
  NJD: ['#CE1126', WHITE],
  NSH: ['#FFB81C', '#041E42'],
  NYI: ['#004B8D', '#FFAB6B'],
  NYR: ['#0F47BA', WHITE],
  OTT: ['#DA1A32', WHITE],
  PHI: ['#F74902', BLACK],
  PIT: ['#FCB514', BLACK],
  SEA: ['#99D9D9', '#001628'],
  SJS: ['#006D75', WHITE],
  STL: ['#174BB5', '#FFCB4D'],
  TBL: ['#14429A', WHITE],
  TOR: ['#1A4AA6', WHITE],
  UTA: ['#6CACE4', BLACK],
  VAN: ['#00793A', WHITE],
  VGK: ['#B4975A', '#1C2326'],
  WPG: ['#0A55A3', WHITE],
  WSH: ['#C8102E', WHITE],
}

/** The `fill` and `ink` of a team's badge. A club that is new to the league wears grey. */
export function teamKit(abbrev) {
  const [fill, ink] = KITS[abbrev] ?? [colors.unknownTeamBadge, colors.text]
  return { fill, ink }
}
