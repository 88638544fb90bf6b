import { StyleSheet } from 'react-native'
import { t } from '../../../../i18n'
import { CardText, Tag } from '../CardText'

/** His attempts are news once they exceed his shots by this many. */
export const TELLING_MISSES = 3

export const hasTellingAttempts = ({ attempts, sog }) => attempts - sog >= TELLING_MISSES

export const hasFact = (line) =>
  Boolean(line.status) || line.assists > 0 || hasTellingAttempts(line)

/** The one more thing that a row has room to say. `lead` parts plain words from those before. */
export function Fact({ line, color, lead }) {
  if (line.status) return <Tag kind="status">{t(`card.status.${line.status}`)}</Tag>
  const figure = line.assists > 0 ? 'assists' : 'attempts'
  return (
    <CardText style={[styles.words, { color }]}>
      {lead}
      {t(`tally.${figure}`, { count: line[figure] })}
    </CardText>
  )
}

const styles = StyleSheet.create({ words: { flexShrink: 1, fontSize: 11 } })
