import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { TeamEdge } from '../../components'
import { t } from '../../i18n'
import { spoken } from '../../i18n/phrases'
import { colors, spacing, tabular } from '../../theme'

// Shares of the width. At these sizes in px, the table fits a 320 px phone.
const TEAM_COLUMN = 64
const COLUMNS = Object.entries({ gp: 26, w: 26, l: 26, otl: 30, pts: 32, streak: 38, goalDiff: 36 })
const TABLE_WIDTH = COLUMNS.reduce((total, [, width]) => total + width, TEAM_COLUMN)

function cellText(row, column) {
  const value = row[column] ?? t('unknown.figure')
  return column === 'goalDiff' && value > 0 ? `+${value}` : String(value)
}

function TeamRow({ row }) {
  const figures = COLUMNS.map(([column]) =>
    t(`standings.inWords.${column}`, { value: cellText(row, column) }),
  )
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(t('leaders.rank', { rank: row.rank }), row.team?.name, ...figures)}
      testID={`standing-${row.teamId}`}
      style={[styles.row, styles.teamRow]}
    >
      <View style={styles.team}>
        <Text style={[styles.cell, styles.rank]}>{row.rank}</Text>
        <TeamEdge teamId={row.teamId} />
        <Text style={[styles.cell, styles.strong]}>{row.team?.abbrev}</Text>
      </View>
      {COLUMNS.map(([column, flex]) => (
        <Text key={column} style={[styles.cell, column === 'pts' && styles.strong, { flex }]}>
          {cellText(row, column)}
        </Text>
      ))}
    </View>
  )
}

/** It scrolls sideways only when large text leaves no room for every column. */
export function StandingsTable({ rows }) {
  const { fontScale } = useWindowDimensions()
  return (
    <ScrollView horizontal contentContainerStyle={styles.content}>
      <View style={[styles.table, { minWidth: TABLE_WIDTH * fontScale }]}>
        <View style={styles.row} aria-hidden>
          <Text style={[styles.heading, styles.teamHeading]}>{t('standings.team')}</Text>
          {COLUMNS.map(([column, flex]) => (
            <Text key={column} style={[styles.heading, { flex }]}>
              {t(`standings.column.${column}`)}
            </Text>
          ))}
        </View>
        {rows.map((row) => (
          <TeamRow key={row.teamId} row={row} />
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  table: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.s },
  teamRow: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  team: { flex: TEAM_COLUMN, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  heading: { fontSize: 11, textAlign: 'right', color: colors.mutedText },
  teamHeading: { flex: TEAM_COLUMN, textAlign: 'left' },
  cell: { ...tabular, fontSize: 13, textAlign: 'right', color: colors.text },
  rank: { width: '26%', color: colors.mutedText },
  strong: { fontWeight: '700' },
})
