// Each row as one sentence, for a screen reader.
import { formatSavePercentage, hatTrickMark } from '@hockey/rules'
import { slotInWords, spoken } from '../../../../i18n/phrases'

const who = (t, line, team) => spoken(line.name, team.name, slotInWords(t, line.slot))
const drought = (t, { sslg }) => sslg !== null && t('card.spoken.sslg', { count: sslg })

export const formatForm = (average) => average?.toFixed(1)

export const goalieCounts = (t, line) => ({
  saves: t('card.saves', { count: line.saves }),
  shots: t('card.shots', { count: line.shotsAgainst }),
})

export function describeSkater(t, line, team) {
  const hat = hatTrickMark(line.goals)
  return spoken(
    who(t, line, team),
    t('card.shots', { count: line.sog }),
    drought(t, line),
    line.heat !== 'none' && t(`heat.${line.heat}`).toLowerCase(),
    hat && t(`hat.${hat}`).toLowerCase(),
    // Two goals go without saying under a hat-trick watch.
    line.goals > 0 && hat !== 'watch' && t('card.spoken.goals', { count: line.goals }),
  )
}

export function describeForm(t, line, team) {
  return spoken(
    who(t, line, team),
    line.formAverage !== null && t('card.spoken.form', { average: formatForm(line.formAverage) }),
    drought(t, line),
  )
}

export function describeGoalie(t, line, team) {
  return spoken(
    who(t, line, team),
    t('card.spoken.saves', goalieCounts(t, line)),
    line.tier && t('card.spoken.savePercentage', { figure: formatSavePercentage(line.svPct) }),
    line.tier && t(`tier.${line.tier}`).toLowerCase(),
  )
}
