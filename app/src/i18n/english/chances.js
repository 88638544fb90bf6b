export default {
  chances: {
    title: 'Chances',
    chance: {
      name: 'Chance',
      meaning:
        'How likely he is to end the game with at least so many shots, if he plays. It falls as the clock runs and rises when he shoots.',
    },
    pips: {
      name: 'His last ten games',
      meaning: 'Oldest first. A tall, bright pip is a game in which he reached the target.',
    },
    method:
      'A chance starts from his expected shots: how much he has been shooting, misses included, how many shots the opponent allows, and home ice. During the game it also counts the time left, the score, a likely overtime and his attempts tonight.',
    record:
      'We set it on {{season}} up to New Year and checked it on the rest of that regular season. When it said about {{said}}%, he got there {{happened}}% of the time, and from low chances to high it was within {{widestGap}} points. Its error was {{belowLastTen}}% below that of “7 of his last 10”, and after one period {{belowOnPace}}% below that of “on pace”.',
    limits:
      'It knows nothing of injuries, line changes or last season, so it is roughest in the first weeks. There is none until his last ten games have been read.',
    drought: {
      title: 'Is he due?',
      verdict:
        'A long SSLG tells you how long he has waited. It does not make a goal any likelier, and he takes no more shots for it.',
      record:
        'In {{season}}, forwards who came into a game with an SSLG of {{long.shots}} or more scored on {{long.forwards}}% of their shots. Those under {{short.shots}} scored on {{short.forwards}}%. For defencemen it made no difference: {{long.defence}}% and {{short.defence}}%.',
    },
  },
}
