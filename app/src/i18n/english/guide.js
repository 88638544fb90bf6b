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
    },
    card: {
      title: 'A game’s card',
      surname: 'Name',
      shots: {
        name: 'Team shots',
        meaning: 'Its shots on goal tonight. The visitors are on the left.',
      },
      record: {
        name: 'Record',
        meaning: 'Before a game: wins, losses, and losses in overtime or a shootout.',
      },
      clock: {
        name: 'Clock',
        meaning: 'Time left in the period. The green dot means that the card is up to date.',
      },
      powerPlay: {
        name: 'Power play',
        meaning:
          'Five skaters against three, with 2:00 left. The usual 5-on-4 shows only its time.',
      },
      emptyNet: { name: 'Empty net', meaning: 'This team’s goalie is off for an extra skater.' },
      chip: {
        name: 'Hottest shooters',
        meaning: 'The flames are his heat, and the number is his shots on goal tonight.',
      },
      goal: {
        name: 'Goal',
        meaning: 'Shown for a minute. The scorer and assists follow once the league names them.',
      },
      stale: {
        name: 'Stale',
        meaning:
          'Nothing has been heard of this game for over {{seconds}} seconds. This is the age of its figures.',
      },
      overdue: {
        name: 'May have started',
        meaning: 'Its start time has passed, and nothing has been heard of it lately.',
      },
      behind: {
        name: 'Shots behind',
        meaning: 'The score is current, but the players’ counts may not be.',
      },
      oldRows: {
        name: 'Shots as of…',
        meaning: 'The game has moved on, and the players’ counts are still those of this time.',
      },
    },
    row: {
      title: 'A skater’s row',
      slot: { name: 'Slot', meaning: 'Where he lines up, edged in his team’s colour.' },
      figures: {
        name: 'SOG and SSLG',
        meaning: 'His shots on goal tonight, then his shots since his last goal.',
      },
      expected: {
        name: 'Expected and SSLG',
        meaning: 'Before a game: the shots on goal to expect of him, by which the card is ranked.',
      },
      form: { name: 'Last 3', meaning: 'Before a game: his shots a game over his last three.' },
      timeline: {
        name: 'Timeline',
        meaning:
          'A stretch for each period. A tick is a shot on goal, a green dot a goal, and a ring a shot that missed or was blocked.',
      },
      hat: { name: 'Hat-trick watch', meaning: 'Two goals tonight.' },
      hatTrick: { name: 'Hat trick', meaning: 'Three goals or more, with the count.' },
      attempts: {
        name: 'Attempts',
        meaning:
          'His shots on goal, missed and blocked. Shown when {{misses}} or more did not get through, unless he has assists to show. They add no heat.',
      },
      inBox: { name: 'In the box', meaning: 'He is serving a penalty.' },
      ejected: {
        name: 'Ejected',
        meaning: 'A game misconduct or match penalty has ended his night.',
      },
    },
    mine: {
      star: {
        name: 'Followed',
        meaning:
          'Tap a star, or hold a row on a card. His first target is the highest that he reaches in about half his games, and his page changes it.',
      },
      chasing: { name: '3/4', meaning: 'Three shots on goal, toward a target of four.' },
      reached: { name: 'Reached', meaning: 'He is there, unless the league takes a shot back.' },
      terms: [
        { term: 'Missed', meaning: 'He was short when his game ended, or when he was ejected.' },
        { term: 'Waiting', meaning: 'The league’s plays are not all in yet.' },
        {
          term: 'Not in lineup',
          meaning: 'He is not expected to dress. His chance is for if he plays.',
        },
        { term: 'Not playing', meaning: 'He did not dress. He is left out of the day’s count.' },
      ],
    },
    chart: {
      title: 'A player’s chart',
      intro:
        'Each bar is one finished game’s shots on goal, or a goalie’s saves, oldest first. This one is an example.',
      terms: [
        { term: '4+', meaning: 'His target. The bars that reach it are brighter.' },
        { term: 'Bracket', meaning: 'The three games that feed his heat.' },
      ],
    },
    rink: {
      title: 'The rink',
      intro:
        'Each mark is where a shot was taken. A blocked shot is not drawn, because the league records where it was blocked. On a game’s Shots sheet, each team has one end.',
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
        'It names the team with the larger share of the shots in the last {{minutes}} minutes of play. A power-play shot counts {{weight}} times, and it takes {{shots}} weighted shots for the meter to show. The bar splits them between the teams, visitors first.',
      weak: 'Under {{moderate}}% of the shots',
      moderate: '{{moderate}}% to {{strong}}%',
      strong: 'Over {{strong}}%',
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
