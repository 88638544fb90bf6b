// Each row as one sentence, for a screen reader.
import { formatSavePercentage, hatTrickMark } from '@hockey/rules'
import { t } from '../../../../i18n'
import { savesOnShots, slotInWords, spoken, hasTellingAttempts } from '../../../../i18n/phrases'

const who = (line, team, isFollowed) =>
  spoken(line.name, isFollowed && t('follow.followed'), team.name, slotInWords(line.slot))
const drought = ({ sslg }) => sslg !== null && t('tally.sinceLastGoal', { count: sslg })

export function describeSkater(line, team, isFollowed) {
  const hat = hatTrickMark(line.goals)
  return spoken(
    who(line, team, isFollowed),
    t('tally.shots', { count: line.sog }),
    drought(line),
    line.heat !== 'none' && t(`heat.${line.heat}`).toLowerCase(),
    hat && t(`hat.${hat}`).toLowerCase(),
    // Two goals go without saying under a hat-trick watch.
    line.goals > 0 && hat !== 'watch' && t('tally.goals', { count: line.goals }),
    line.assists > 0 && t('tally.assists', { count: line.assists }),
    hasTellingAttempts(line) && t('tally.attempts', { count: line.attempts }),
    line.status && t(`card.status.${line.status}`).toLowerCase(),
  )
}

export function describeForm(line, team, { isFollowed, expected, average }) {
  return spoken(
    who(line, team, isFollowed),
    expected && t('card.spoken.expected', { figure: expected }),
    average && t('card.spoken.form', { average }),
    drought(line),
  )
}

export function describeGoalie(line, team) {
  return spoken(
    who(line, team),
    savesOnShots(line),
    line.tier && t('card.spoken.savePercentage', { figure: formatSavePercentage(line.svPct) }),
    line.tier && t(`tier.${line.tier}`).toLowerCase(),
  )
}
