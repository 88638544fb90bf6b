// A row of My players (`selectMyPlayersOn`) in words, for the card and its picture.
import { chanceOf, formatChance, isInProgress, tallyOutcomes } from '@hockey/rules'
import { t } from '.'
import { abbrevOf, dotted, gameStatus, hasTellingAttempts, sideOf, spoken, versus } from './phrases'
import { warningInBrief } from './warnings'

/** "1 of 4 reached", or "4 playing" before any has begun. */
export function reachedSoFar(rows) {
  const { playing, reached, hasBegun } = tallyOutcomes(rows)
  return hasBegun
    ? t('mine.reachedOf', { reached, playing })
    : t('mine.playing', { count: playing })
}

function liveFact(game, line) {
  if (line.status) return t(`card.status.${line.status}`)
  if (game.ppTeamId === line.teamId)
    return t('mine.powerPlay', { team: abbrevOf(game, line.teamId) })
  if (line.goalIds.length > 0) return t('tally.goals', { count: line.goalIds.length })
  return hasTellingAttempts(line) && t('tally.attempts', { count: line.attempts })
}

/** "8:02 · 2nd · BUF PP", "9:00 PM vs EDM" or "Final vs BOS · 2 goals". */
export function situationOf({ game, line }) {
  const status = gameStatus(game)
  if (isInProgress(game)) return dotted(status, line.presence !== 'out' && liveFact(game, line))
  if (line.presence === 'unlisted') return dotted(status, t('mine.unlisted'))
  const goals = line.goalIds.length > 0 && t('tally.goals', { count: line.goalIds.length })
  const fact = line.status ? t(`card.status.${line.status}`) : goals
  return dotted(`${status} ${versus(sideOf(game, line.teamId))}`, fact)
}

/** `{ chance, words }`, as in "86%" and "needs 1". Figures in doubt give no chance. */
export function verdictOf({ game, line, target, outcome }, warning) {
  const isOpen = (outcome === 'chasing' || outcome === 'upcoming') && target !== null
  return {
    chance: isOpen && !warning ? formatChance(chanceOf(game, line, target)) : null,
    words: t(`mine.outcome.${outcome}`, { needed: target - line.sog }),
  }
}

export function myPlayerInWords(row, warning) {
  const { name, line, target, outcome } = row
  const { chance, words } = verdictOf(row, warning)
  const hasCount = line.sog !== null && outcome !== 'upcoming'
  return spoken(
    name,
    hasCount && t('tally.shots', { count: line.sog }),
    target && t('mine.targetInWords', { target }),
    words,
    chance && t('mine.chanceInWords', { chance }),
    warning ? warningInBrief(warning) : situationOf(row),
  )
}
