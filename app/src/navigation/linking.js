/** Every path but the first sits under /app, since the API owns /games, /players and the rest. */
export const linking = {
  prefixes: ['hockeyshots://'],
  config: {
    // A link straight to a pushed screen still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Games: '',
          Leaders: 'app/leaders',
          Players: 'app/players',
          Standings: 'app/standings',
        },
      },
      PlayerDetail: 'app/players/:playerId',
      Guide: 'app/guide',
      Settings: 'app/settings',
      Delay: 'app/delay',
      Lineup: 'app/games/:gameId/lineup',
      Preview: 'app/games/:gameId/preview',
      Summary: 'app/games/:gameId/summary',
      Shots: 'app/games/:gameId/shots',
      Share: 'app/games/:gameId/share',
      ShareMyPlayers: 'app/my-players/:date/share',
    },
  },
}
