import { StyleSheet } from 'react-native'
import { t } from '../../../../i18n'
import { hasTellingAttempts } from '../../../../i18n/phrases'
import { CardText, Tag } from '../CardText'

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
