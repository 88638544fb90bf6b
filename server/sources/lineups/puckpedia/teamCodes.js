const PUCKPEDIA_CODES = { NSH: 'NAS', WSH: 'WAS' }

export const toPuckPediaCode = (abbrev) => PUCKPEDIA_CODES[abbrev] ?? abbrev

export const toLeagueAbbrev = (code) =>
  Object.keys(PUCKPEDIA_CODES).find((abbrev) => PUCKPEDIA_CODES[abbrev] === code) ?? code
