import { byHeat } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useGameWarning, useMatchupColors } from '../../components'
import { t } from '../../i18n'
import { warningInFull } from '../../i18n/warnings'
import { selectIsKnownShotless } from '../../redux'
import { colors } from '../../theme'
import { ShooterHeadings, ShooterRow } from './ShooterRow'
import { scaled } from './pictureScale'
import { ScoreBand } from './ScoreBand'
import { Picture } from './Picture'
import { PictureText } from './PictureText'

const MOST_SHOOTERS = 6

const featured = (skaters) =>
  skaters
    .filter((line) => line.sog > 0 || line.heat !== 'none')
    .sort(byHeat)
    .slice(0, MOST_SHOOTERS)

/** A game's hottest shooters as a picture. */
export function GamePicture({ game, skaters, ref }) {
  const teamColors = useMatchupColors(game)
  const warning = useGameWarning(game.id, { showsRows: true, isPicture: true })
  const isShotless = useSelector((state) => selectIsKnownShotless(state, game.id))
  const lines = featured(skaters)

  function renderRow(line) {
    const side = line.teamId === game.homeId ? 'home' : 'away'
    const team = { abbrev: game[`${side}Abbrev`], teamColor: teamColors[side] }
    return <ShooterRow key={line.playerId} line={line} {...team} />
  }

  return (
    <Picture ref={ref} caveat={warning && warningInFull(warning)}>
      <ScoreBand game={game} teamColors={teamColors} />
      {lines.length > 0 ? (
        <View style={styles.rows}>
          <ShooterHeadings />
          {lines.map(renderRow)}
        </View>
      ) : (
        <View style={styles.empty}>
          <PictureText size={16} color={colors.mutedText}>
            {t(isShotless ? 'share.noShots' : 'share.shootersUnknown')}
          </PictureText>
        </View>
      )}
    </Picture>
  )
}

const styles = StyleSheet.create({
  rows: { flex: 1, gap: scaled(4), paddingTop: scaled(8), paddingHorizontal: scaled(12) },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
