const DIVISIONS = {
  Atlantic: [
    [6, 'BOS', 'Boston', 'Bruins'],
    [7, 'BUF', 'Buffalo', 'Sabres'],
    [17, 'DET', 'Detroit', 'Red Wings'],
    [13, 'FLA', 'Florida', 'Panthers'],
    [8, 'MTL', 'Montréal', 'Canadiens'],
    [9, 'OTT', 'Ottawa', 'Senators'],
    [14, 'TBL', 'Tampa Bay', 'Lightning'],
    [10, 'TOR', 'Toronto', 'Maple Leafs'],
  ],
  Metropolitan: [
    [12, 'CAR', 'Carolina', 'Hurricanes'],
    [29, 'CBJ', 'Columbus', 'Blue Jackets'],
    [1, 'NJD', 'New Jersey', 'Devils'],
    [2, 'NYI', 'New York', 'Islanders'],
    [3, 'NYR', 'New York', 'Rangers'],
    [4, 'PHI', 'Philadelphia', 'Flyers'],
    [5, 'PIT', 'Pittsburgh', 'Penguins'],
    [15, 'WSH', 'Washington', 'Capitals'],
  ],
  Central: [
    [16, 'CHI', 'Chicago', 'Blackhawks'],
    [21, 'COL', 'Colorado', 'Avalanche'],
    [25, 'DAL', 'Dallas', 'Stars'],
    [30, 'MIN', 'Minnesota', 'Wild'],
    [18, 'NSH', 'Nashville', 'Predators'],
    [19, 'STL', 'St. Louis', 'Blues'],
    [68, 'UTA', 'Utah', 'Mammoth'],
    [52, 'WPG', 'Winnipeg', 'Jets'],
  ],
  Pacific: [
    [24, 'ANA', 'Anaheim', 'Ducks'],
    [20, 'CGY', 'Calgary', 'Flames'],
    [22, 'EDM', 'Edmonton', 'Oilers'],
    [26, 'LAK', 'Los Angeles', 'Kings'],
    [28, 'SJS', 'San Jose', 'Sharks'],
    [55, 'SEA', 'Seattle', 'Kraken'],
    [23, 'VAN', 'Vancouver', 'Canucks'],
    [54, 'VGK', 'Vegas', 'Golden Knights'],
  ],
}

const EASTERN_DIVISIONS = ['Atlantic', 'Metropolitan']

export const TEAMS = Object.entries(DIVISIONS).flatMap(([division, teams]) =>
  teams.map(([id, abbrev, place, name]) => ({ id, abbrev, place, name, division })),
)

/** A club that has left the league, such as Arizona, sat in the Central, where Utah sits now. */
export const divisionOf = (abbrev) =>
  TEAMS.find((team) => team.abbrev === abbrev)?.division ?? 'Central'

export const conferenceOf = (division) =>
  EASTERN_DIVISIONS.includes(division) ? 'Eastern' : 'Western'
