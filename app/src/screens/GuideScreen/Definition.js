import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { t } from '../../i18n'
import { colors, spacing } from '../../theme'
import { useCardLayout } from '../GamesScreen/LiveCard'

const TERM_WIDTH = 76
const SAMPLE_WIDTH = 116

export function Definition({ term, meaning }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.row} accessible>
      <Text style={[styles.text, styles.term, { width: TERM_WIDTH * fontScale }]}>{term}</Text>
      <Text style={[styles.text, styles.beside]}>{meaning}</Text>
    </View>
  )
}

/** A `Definition` for each of `guide.<group>.terms`. */
export function Definitions({ group }) {
  const terms = t(`guide.${group}.terms`, { returnObjects: true })
  return terms.map((entry) => <Definition key={entry.term} {...entry} />)
}

/** A mark, drawn by the component that draws it elsewhere, beside its `meaning` and any `name`. */
export function Sample({ name, meaning, children }) {
  const { isStacked, scale } = useCardLayout()
  return (
    <View testID="guide-sample" style={[styles.sample, !isStacked && styles.row]} accessible>
      <View aria-hidden={Boolean(name)} style={[styles.mark, { width: SAMPLE_WIDTH * scale }]}>
        {children}
      </View>
      <View style={!isStacked && styles.beside}>
        {name && <Text style={[styles.text, styles.term]}>{name}</Text>}
        <Text style={[styles.text, styles.meaning]}>{meaning}</Text>
      </View>
    </View>
  )
}

/** A `Sample` for each of `marks`, with its words from `guide.<group>.<key>`. */
export function Samples({ group, marks, values }) {
  return Object.entries(marks).map(([key, mark]) => (
    <Sample
      key={key}
      name={t(`guide.${group}.${key}.name`)}
      meaning={t(`guide.${group}.${key}.meaning`, values)}
    >
      {mark}
    </Sample>
  ))
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.s },
  sample: { gap: spacing.xs, paddingVertical: spacing.xs },
  mark: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 20,
  },
  beside: { flex: 1 },
  text: { fontSize: 14, lineHeight: 20, color: colors.text },
  term: { fontWeight: '500' },
  meaning: { color: colors.mutedText },
})
