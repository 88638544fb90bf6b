import { byHeat } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useGameWarning, useMatchupColors } from '../../components'
import { t } from '../../i18n'
import { warningInFull } from '../../i18n/warnings'
import { selectIsKnownShotless, selectSimulation } from '../../redux'
import { colors } from '../../theme'
import { CardHeadings, CardRow } from './CardRow'
import { CARD_SIZE, scaled } from './cardScale'
import { CardScore } from './CardScore'
import { PictureText } from './PictureText'

const CARD_PLAYERS = 6

const featured = (skaters) =>
  skaters
    .filter((line) => line.sog > 0 || line.heat !== 'none')
    .sort(byHeat)
    .slice(0, CARD_PLAYERS)

/** The picture that is saved or sent. `ref` is the view to capture. */
export function ShareCard({ game, skaters, ref }) {
  const simulation = useSelector(selectSimulation)
  const teamColors = useMatchupColors(game)
  const warning = useGameWarning(game.id, { showsRows: true })
  const isShotless = useSelector((state) => selectIsKnownShotless(state, game.id))
  const lines = featured(skaters)

  function renderRow(line) {
    const side = line.teamId === game.homeId ? 'home' : 'away'
    const team = { abbrev: game[`${side}Abbrev`], teamColor: teamColors[side] }
    return <CardRow key={line.playerId} line={line} {...team} />
  }

  return (
    // Android drops a view that only lays others out, and then has nothing to capture.
    <View ref={ref} collapsable={false} style={styles.card} testID="share-card">
      <CardScore game={game} teamColors={teamColors} />
      {lines.length > 0 ? (
        <View style={styles.rows}>
          <CardHeadings />
          {lines.map(renderRow)}
        </View>
      ) : (
        <View style={styles.empty}>
          <PictureText size={16} color={colors.mutedText}>
            {t(isShotless ? 'share.noShots' : 'share.shootersUnknown')}
          </PictureText>
        </View>
      )}
      <View style={styles.footer}>
        {warning && (
          <PictureText testID="game-warning" size={10} color={colors.staleText}>
            {warningInFull(warning)}
          </PictureText>
        )}
        <View style={styles.credits}>
          <PictureText size={11} isBold color={colors.link}>
            {t('app.name')}
          </PictureText>
          {simulation && (
            <PictureText size={11} color={colors.sourceLabelText}>
              {t(`source.${simulation}.full`)}
            </PictureText>
          )}
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, backgroundColor: colors.shareCardBackground },
  rows: { flex: 1, gap: scaled(4), paddingTop: scaled(8), paddingHorizontal: scaled(12) },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  footer: { justifyContent: 'center', height: scaled(36), paddingHorizontal: scaled(14) },
  credits: { flexDirection: 'row', justifyContent: 'space-between' },
})
