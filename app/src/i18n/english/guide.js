export default {
  guide: {
    title: 'Guide',
    heat: {
      title: 'Heat',
      intro: 'A skater’s heat is his shots on goal tonight, plus a bonus for recent form.',
      from: '{{from}} or more',
      form: 'The bonus is {{weight}} × (his average shots over his last {{games}} games − {{average}}), and never below 0. Those games count however long ago they were, so a break in the playoffs doesn’t cool him. Goalies have no heat.',
      example:
        'With {{sog}} shots tonight and {{average}} a game before it, his heat is {{sog}} + {{bonus}} = {{score}}: {{level}}.',
      hat: 'A hat beside a name means two goals tonight, one short of a hat trick. It changes to a hat-trick mark at three.',
    },
    slots: {
      title: 'Positions and slots',
      intro:
        'A slot is where a player lines up tonight. Without a lineup, his natural position is shown.',
      terms: [
        { term: 'C', meaning: 'Centre' },
        { term: 'LW, RW', meaning: 'Left wing, right wing' },
        { term: 'D', meaning: 'Defence' },
        { term: 'G', meaning: 'Goalie' },
        { term: 'RW1', meaning: 'Right wing on the first of four forward lines' },
        { term: 'D2', meaning: 'On the second defence pair. A seventh defenceman is D4' },
        { term: 'G1, G2', meaning: 'Starting goalie, backup goalie' },
      ],
    },
    tiers: {
      title: 'Goalie tiers',
      intro: 'By save percentage tonight, once he has faced {{shots}} shots.',
      from: '{{from}} or better',
      below: 'Below {{from}}',
    },
    meter: {
      title: 'The next-goal meter',
      intro:
        'It names the team with the larger share of the shots in the last {{minutes}} minutes of play. A power-play shot counts {{weight}} times, and it takes {{shots}} weighted shots for the meter to show.',
      weak: { term: 'Weak', meaning: 'Under {{moderate}}% of the shots' },
      moderate: { term: 'Moderate', meaning: '{{moderate}}% to {{strong}}%' },
      strong: { term: 'Strong', meaning: 'Over {{strong}}%' },
      record:
        'It shows who is pressing, and is no forecast. Checked at every game minute of {{season}}, its Strong pick scored next {{strongPick}}% of the time, and the home team {{homeTeam}}%.',
      pulledGoalie:
        'It also favours a team that has pulled its goalie: it named that team {{pulledNamed}}% of the time, yet that team scored next only {{pulledScored}}%.',
    },
    glossary: {
      title: 'Glossary',
      terms: [
        { term: 'SOG', meaning: 'Shots on goal: goals and saved shots, not misses or blocks' },
        { term: 'SSLG', meaning: 'Shots since last goal, over the season. A goal resets it to 0' },
        { term: 'PP', meaning: 'Power play: more skaters on the ice after an opponent’s penalty' },
        { term: 'SH', meaning: 'Short-handed: against a power play' },
        { term: 'EN', meaning: 'Empty net: the goalie is off for an extra skater' },
        { term: 'SV%', meaning: 'Save percentage: saves divided by shots faced' },
        { term: 'PPG', meaning: 'Power-play goals (not points per game)' },
        { term: 'GP', meaning: 'Games played' },
        { term: 'G, A', meaning: 'Goals, assists' },
        {
          term: 'PTS',
          meaning: 'Points: a player’s goals and assists, or a team’s in the standings',
        },
        { term: 'W, L', meaning: 'Wins, losses in regulation time' },
        { term: 'OTL', meaning: 'Losses in overtime or a shootout' },
        { term: 'STRK', meaning: 'Streak: W3 is three wins in a row' },
        { term: 'DIFF', meaning: 'Goal differential: goals for, less goals against' },
        { term: 'OT, SO', meaning: 'Overtime, shootout' },
        { term: 'INT', meaning: 'Intermission' },
        { term: 'PPD', meaning: 'Postponed' },
      ],
    },
  },
}
