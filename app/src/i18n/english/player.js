export default {
  player: {
    title: 'Player',
    number: '#{{number}}',
    season: '{{years}} regular season',
    lastSeason: 'Last season · {{years}}',
    playoffs: 'Playoffs',
    incomplete: 'Some of his games are still loading, so these figures will change.',
  },
  tonight: {
    title: 'Tonight {{matchup}}',
    heat: 'Heat {{score}} = {{sog}} tonight + {{bonus}} form',
    next_one: '{{count}} more shot to {{level}}',
    next_other: '{{count}} more shots to {{level}}',
  },
  chart: {
    skater: {
      title_one: 'Shots on goal, last game',
      title_other: 'Shots on goal, last {{count}} games',
      puck: 'Goal',
    },
    goalie: {
      title_one: 'Saves, last game',
      title_other: 'Saves, last {{count}} games',
      puck: 'Goal against',
    },
    average: 'Season average {{average}}',
    playoffGame: 'Playoff game',
    form_one: 'last game: +{{bonus}}\u00a0heat',
    form_other: 'last {{count}}: {{average}} a game, +{{bonus}}\u00a0heat',
    formWithoutHeat_one: 'last game: no\u00a0added\u00a0heat',
    formWithoutHeat_other: 'last {{count}}: {{average}} a game, no\u00a0added\u00a0heat',
    noGames: 'No games yet',
    noGamesHint: 'His chart starts with his first finished game of the season.',
  },

  // Guide and Settings
}
