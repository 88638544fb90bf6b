import { isPlaying } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { TargetPips } from '../../components'
import { t } from '../../i18n'
import { reachedSoFar, situationOf, verdictOf } from '../../i18n/myPlayers'
import { abbrevOf, dotted } from '../../i18n/phrases'
import { warningInBrief } from '../../i18n/warnings'
import { selectLineWarning } from '../../redux'
import { colors, teamKit } from '../../theme'
import { formatLongDay } from '../../time'
import { scaled } from './pictureScale'
import { Picture } from './Picture'
import { PictureText } from './PictureText'

const ROWS_HEIGHT = 332
const GAP = 4
const TALLEST_ROW = 80
const MOST_IN_A_COLUMN = 10

function Count({ line, target, size }) {
  const color = target !== null && line.sog >= target ? colors.targetReached : colors.text
  return (
    <PictureText
      size={size}
      isBold
      color={color}
      style={[styles.count, { minWidth: scaled(size * 1.6) }]}
    >
      {line.sog ?? t('unknown.figure')}
      {target !== null && (
        <PictureText size={size * 0.6} color={colors.mutedText}>
          /{target}
        </PictureText>
      )}
    </PictureText>
  )
}

function Team({ abbrev }) {
  const { fill, ink } = teamKit(abbrev)
  return (
    <View style={[styles.team, { backgroundColor: fill }]}>
      <PictureText size={10} isBold color={ink}>
        {abbrev}
      </PictureText>
    </View>
  )
}

/** A row of half the width has no badge or pips, and its verdict moves under the name. */
function Row({ row, height, isHalf }) {
  const { playerId, shortName, game, line, target, outcome } = row
  const warning = useSelector(
    (state) => selectLineWarning(state, playerId, line, { isPicture: true }),
    shallowEqual,
  )
  const { chance, words } = verdictOf(row, warning)
  const abbrev = abbrevOf(game, line.teamId)
  const size = Math.min(15, height * 0.4)
  const detail = isHalf ? dotted(abbrev, words, chance) : situationOf(row)

  return (
    <View testID={`shared-${playerId}`} style={[styles.row, { height: scaled(height) }]}>
      {!isHalf && <Team abbrev={abbrev} />}
      <View style={styles.names}>
        <PictureText size={size} isBold>
          {shortName}
        </PictureText>
        <PictureText
          testID={warning ? 'game-warning' : undefined}
          size={size * 0.72}
          color={warning ? colors.staleText : colors.mutedText}
        >
          {warning ? warningInBrief(warning) : detail}
        </PictureText>
      </View>
      {isPlaying(row) && !isHalf && target !== null && (
        <TargetPips target={target} sog={line.sog} size={scaled(8)} />
      )}
      {isPlaying(row) && <Count line={line} target={target} size={size * 1.5} />}
      {!isHalf && (
        <View style={[styles.verdict, { minWidth: scaled(size * 3.8) }]}>
          {chance && (
            <PictureText size={size} isBold color={colors.targetChasing}>
              {chance}
            </PictureText>
          )}
          <PictureText
            size={size * 0.72}
            color={outcome === 'reached' ? colors.targetReached : colors.mutedText}
          >
            {words}
          </PictureText>
        </View>
      )}
    </View>
  )
}

/** A day's My players as a picture. All twenty fit, in two columns past ten. */
export function MyPlayersPicture({ date, rows, unread, ref }) {
  const isHalf = rows.length > MOST_IN_A_COLUMN
  const inColumn = isHalf ? Math.ceil(rows.length / 2) : rows.length
  const columns = isHalf ? [rows.slice(0, inColumn), rows.slice(inColumn)] : [rows]
  const height = Math.min(TALLEST_ROW, (ROWS_HEIGHT + GAP) / inColumn - GAP)

  return (
    <Picture ref={ref} caveat={unread > 0 && t('mine.leftOut', { count: unread })}>
      <View style={styles.band}>
        <View>
          <PictureText size={22} isBold>
            {t('mine.title')}
          </PictureText>
          <PictureText size={11} color={colors.mutedText}>
            {formatLongDay(date)}
          </PictureText>
        </View>
        <PictureText size={16} isBold color={colors.link}>
          {reachedSoFar(rows)}
        </PictureText>
      </View>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column.map((row) => (
              <Row
                key={`${row.playerId}-${row.game.id}`}
                row={row}
                height={height}
                isHalf={isHalf}
              />
            ))}
          </View>
        ))}
      </View>
    </Picture>
  )
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: scaled(72),
    paddingHorizontal: scaled(14),
    backgroundColor: colors.pictureBand,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: scaled(GAP),
    paddingTop: scaled(10),
    paddingHorizontal: scaled(10),
  },
  column: { flex: 1, gap: scaled(GAP) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scaled(4),
    paddingHorizontal: scaled(8),
    borderRadius: scaled(10),
    backgroundColor: colors.pictureBand,
  },
  team: {
    width: scaled(32),
    alignItems: 'center',
    marginRight: scaled(4),
    paddingVertical: scaled(2),
    borderRadius: scaled(5),
  },
  names: { flex: 1 },
  count: { textAlign: 'right' },
  verdict: { alignItems: 'flex-end' },
})
