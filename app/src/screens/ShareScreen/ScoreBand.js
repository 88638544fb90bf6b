import { hasStarted } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { t } from '../../i18n'
import { gameDay, gameStatus } from '../../i18n/phrases'
import { colors } from '../../theme'
import { scaled } from './pictureScale'
import { PictureText } from './PictureText'

function Side({ game, side, color }) {
  const isStarted = hasStarted(game)
  const isHome = side === 'home'
  const sog = game[`${side}Sog`]
  return (
    <View style={[styles.side, isHome && styles.mirrored]}>
      <View style={[styles.edge, { backgroundColor: color }]} />
      <View style={isHome && styles.homeNames}>
        <PictureText size={20} isBold>
          {game[`${side}Abbrev`]}
        </PictureText>
        {isStarted && sog !== null && (
          <PictureText size={11} color={colors.mutedText}>
            {t('tally.teamSog', { count: sog })}
          </PictureText>
        )}
      </View>
      {isStarted && (
        <PictureText size={34} isBold style={styles.score}>
          {game[`${side}Score`]}
        </PictureText>
      )}
    </View>
  )
}

export function ScoreBand({ game, teamColors }) {
  return (
    <View style={styles.band}>
      <Side game={game} side="away" color={teamColors.away} />
      <View style={styles.middle}>
        <PictureText size={13} isBold>
          {gameStatus(game)}
        </PictureText>
        <PictureText size={11} color={colors.mutedText}>
          {gameDay(game)}
        </PictureText>
      </View>
      <Side game={game} side="home" color={teamColors.home} />
    </View>
  )
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    height: scaled(80),
    paddingHorizontal: scaled(14),
    backgroundColor: colors.pictureBand,
  },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: scaled(8) },
  mirrored: { flexDirection: 'row-reverse' },
  edge: { width: scaled(4), height: scaled(42), borderRadius: scaled(2) },
  homeNames: { alignItems: 'flex-end' },
  score: { flexGrow: 1, textAlign: 'center' },
  middle: { alignItems: 'center' },
})
